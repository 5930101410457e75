import { useTranslation } from 'react-i18next';

import { FieldTable } from '@/components/card/fieldTable';
import { Callout } from '@/components/feedback/callout';
import { Sheet } from '@/components/sheet/sheet';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import type { SheetController } from '@/components/sheet/useSheet';
import type { ServerConfig } from '@/redux/settings/settingsStorage';

interface ChangeConfigSheetProps {
    controller: SheetController;
    currentConfig: ServerConfig;
    nextConfig: Pick<ServerConfig, 'apiUrl' | 'databaseName'>;
    isSaving: boolean;
    onConfirm: () => void;
}

export function ChangeConfigSheet({
    controller,
    currentConfig,
    nextConfig,
    isSaving,
    onConfirm
}: ChangeConfigSheetProps) {
    const { t } = useTranslation();
    return (
        <Sheet
            controller={controller}
            title={t('settings.change.title')}
            isBusy={isSaving}
            footer={
                <SheetButtons
                    label={t('settings.change.confirm')}
                    isBusy={isSaving}
                    onPress={onConfirm}
                    onBack={controller.close}
                />
            }
        >
            <FieldTable
                isSunken
                fields={[
                    {
                        label: t('settings.change.current'),
                        value: currentConfig.databaseName,
                        caption: currentConfig.apiUrl
                    },
                    {
                        label: t('settings.change.next'),
                        value: nextConfig.databaseName,
                        caption: nextConfig.apiUrl,
                        emphasis: 'bold'
                    }
                ]}
            />
            <Callout tone="warning" message={t('settings.change.message')} />
        </Sheet>
    );
}
