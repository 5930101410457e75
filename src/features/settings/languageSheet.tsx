import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { OptionCard } from '@/components/card/optionCard';
import { Sheet } from '@/components/sheet/sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import { LANGUAGE_PREFERENCES } from '@/i18n/i18n';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { saveLanguagePreference } from '@/redux/settings/settingsThunks';

export function LanguageSheet({ controller }: { controller: SheetController }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const selectedPreference = useAppSelector((state) => state.settings.language);
    return (
        <Sheet
            controller={controller}
            title={t('settings.language')}
            footer={<Button label={t('common.done')} onPress={controller.close} />}
        >
            {LANGUAGE_PREFERENCES.map((preference) => (
                <OptionCard
                    key={preference}
                    title={t(`settings.languages.${preference}`)}
                    isSunken
                    isSelected={preference === selectedPreference}
                    onPress={() => void dispatch(saveLanguagePreference(preference))}
                />
            ))}
        </Sheet>
    );
}
