import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/api/schemas';
import { Button } from '@/components/button/button';
import { Callout } from '@/components/feedback/callout';
import { Header } from '@/components/header/header';
import { Logo } from '@/components/icon/logo';
import { Screen, ScreenFooter } from '@/components/layout/screen';
import { useIsKeyboardVisible } from '@/components/layout/useIsKeyboardVisible';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { useSheet } from '@/components/sheet/useSheet';
import { CardSkeleton } from '@/components/skeleton/cardSkeleton';
import { AppText } from '@/components/text/appText';
import { MAX_OPTION_COUNT_WITHOUT_SEARCH } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { isSameDatabase, selectServerConfig } from '@/redux/settings/settingsSlice';
import { saveServerConfig } from '@/redux/settings/settingsThunks';
import { AddressSection } from './addressSection';
import { ChangeConfigSheet } from './changeConfigSheet';
import { CurrentConfigCard } from './currentConfigCard';
import { DatabasePicker } from './databasePicker';
import { LanguageSheet } from './languageSheet';
import { PreferenceRows } from './preferenceRows';
import { ShareSetupSheet } from './shareSetupSheet';
import { useServerForm } from './useServerForm';

export function SettingsForm({ setupLink }: { setupLink: string | undefined }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const { isShort } = useWindowClass();
    const isKeyboardVisible = useIsKeyboardVisible();
    const serverConfig = useAppSelector(selectServerConfig);
    const { form, selectedDatabase, changeAddress, submitAddress, selectDatabase } = useServerForm(
        setupLink ?? serverConfig?.apiUrl ?? ''
    );
    const [isSaving, runSave] = useExclusiveTask();
    const changeSheet = useSheet();
    const shareSheet = useSheet();
    const languageSheet = useSheet();
    const entries = form.lookup.status === 'loaded' ? form.lookup.entries : undefined;
    const mayHideSelection = !!form.link || (entries?.length ?? 0) > MAX_OPTION_COUNT_WITHOUT_SEARCH;

    /** A saved change needs no navigation here: the root navigator starts over at Login. */
    function saveConfig(database: Database) {
        runSave(async () => {
            const result = await dispatch(saveServerConfig(form.address, database));
            if (result === 'unchanged') {
                navigation.goBack();
            }
        });
    }

    function requestSave(database: Database) {
        if (serverConfig && !isSameDatabase(serverConfig, { apiUrl: form.address, databaseId: database.id })) {
            changeSheet.open();
        } else {
            saveConfig(database);
        }
    }

    return (
        <>
            <Screen>
                <Header title={t('settings.title')} leading={serverConfig ? undefined : <Logo size={32} />}>
                    {!serverConfig && !isShort && (
                        <AppText color="textSecondary" style={styles.subtitle}>
                            {t('settings.subtitle')}
                        </AppText>
                    )}
                </Header>
                <DatabasePicker
                    entries={entries}
                    selectedDatabase={selectedDatabase}
                    onSelect={selectDatabase}
                    header={serverConfig && <CurrentConfigCard serverConfig={serverConfig} onShare={shareSheet.open} />}
                    shouldScrollToAddress={isShort && (form.lookup.status !== 'idle' || !!form.link)}
                    addressSection={
                        <>
                            <AddressSection form={form} onChange={changeAddress} onSubmit={submitAddress} />
                            {form.lookup.status === 'loading' && <CardSkeleton variant="option" />}
                            {entries && form.link && !selectedDatabase && (
                                <Callout
                                    tone="warning"
                                    message={t('settings.link.databaseMissing', { id: form.link.databaseId })}
                                />
                            )}
                        </>
                    }
                    footer={<PreferenceRows onOpenLanguage={languageSheet.open} />}
                />
                {/* Choosing a database closes the keyboard. Until then, the list needs the footer's height. */}
                {!isKeyboardVisible && (
                    <ScreenFooter>
                        {selectedDatabase && mayHideSelection && (
                            <AppText variant="caption" color="textMuted" align="center" numberOfLines={1}>
                                {t('settings.selectedDatabase', { name: selectedDatabase.name })}
                            </AppText>
                        )}
                        <Button
                            label={t('settings.save')}
                            isDisabled={!selectedDatabase}
                            isBusy={isSaving}
                            onPress={() => selectedDatabase && requestSave(selectedDatabase)}
                        />
                    </ScreenFooter>
                )}
            </Screen>
            {changeSheet.isMounted && serverConfig && selectedDatabase && (
                <ChangeConfigSheet
                    controller={changeSheet}
                    currentConfig={serverConfig}
                    nextConfig={{ apiUrl: form.address, databaseName: selectedDatabase.name }}
                    isSaving={isSaving}
                    onConfirm={() => saveConfig(selectedDatabase)}
                />
            )}
            {shareSheet.isMounted && serverConfig && (
                <ShareSetupSheet controller={shareSheet} serverConfig={serverConfig} />
            )}
            {languageSheet.isMounted && <LanguageSheet controller={languageSheet} />}
        </>
    );
}

const styles = StyleSheet.create({
    subtitle: { marginTop: -6, marginBottom: 10 }
});
