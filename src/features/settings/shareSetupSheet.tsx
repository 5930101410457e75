import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/sheet';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import type { SheetController } from '@/components/sheet/useSheet';
import { AppText } from '@/components/text/appText';
import { useAppDispatch } from '@/redux/hooks';
import { showNotice } from '@/redux/notices/noticesSlice';
import type { ServerConfig } from '@/redux/settings/settingsStorage';
import { useServices } from '@/services/servicesContext';
import { getServerHost } from '@/util/serverHost';
import { joinDetails } from '@/util/text';
import { QrCode } from './qrCode';
import { buildSetupLink } from './setupLink';

export function ShareSetupSheet({
    controller,
    serverConfig
}: {
    controller: SheetController;
    serverConfig: ServerConfig;
}) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { clipboard } = useServices();
    const link = buildSetupLink(serverConfig);

    function copyLink() {
        clipboard.setText(link);
        dispatch(showNotice('success', t('settings.share.linkCopied')));
    }

    return (
        <Sheet
            controller={controller}
            title={t('settings.share.title')}
            footer={
                <SheetButtons
                    label={t('settings.share.copyLink')}
                    icon="copy"
                    onPress={copyLink}
                    onBack={controller.close}
                />
            }
        >
            <AppText variant="label" color="textSecondary">
                {t('settings.share.message')}
            </AppText>
            <QrCode text={link} label={t('settings.share.qrCode')} />
            <AppText variant="caption" color="textMuted" align="center">
                {joinDetails(getServerHost(serverConfig.apiUrl), serverConfig.databaseName)}
            </AppText>
        </Sheet>
    );
}
