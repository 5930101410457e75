import { useCallback } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScroll } from '@/components/layout/screenScroll';
import { useIsKeyboardVisible } from '@/components/layout/useIsKeyboardVisible';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { switchCompany } from '@/redux/session/sessionLifecycle';
import { selectSession } from '@/redux/session/sessionSlice';
import { Avatar } from './avatar';
import { CompanySelector } from './companySelector';
import { DrawerFooter } from './drawerFooter';

/** While the keyboard is open, the company search and its matches take the whole drawer. */
export function DrawerContent({ navigation }: DrawerContentComponentProps) {
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const { isShort } = useWindowClass();
    const isKeyboardVisible = useIsKeyboardVisible();
    const session = useAppSelector(selectSession);

    const handleCompanySelect = useCallback(
        (companyId: string) => {
            navigation.closeDrawer();
            dispatch(switchCompany(companyId));
        },
        [dispatch, navigation]
    );

    function openSettings() {
        navigation.closeDrawer();
        navigation.navigate('Main', { screen: 'Settings' });
    }

    if (!session) {
        return null;
    }
    const userRow = (
        <View accessible style={[styles.user, !isShort && styles.spacious]}>
            <Avatar name={session.name} variant="user" />
            <View style={styles.fill}>
                <AppText variant="cardAmount" numberOfLines={3}>
                    {session.name}
                </AppText>
                <AppText variant="caption" color="textMuted" numberOfLines={2}>
                    {session.login}
                </AppText>
            </View>
        </View>
    );

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
            {session.companies.length > 1 ? (
                <CompanySelector
                    companies={session.companies}
                    header={!isKeyboardVisible && userRow}
                    onSelect={handleCompanySelect}
                />
            ) : (
                <ScreenScroll>{userRow}</ScreenScroll>
            )}
            {!isKeyboardVisible && <DrawerFooter onOpenSettings={openSettings} />}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    user: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    spacious: { marginTop: 10, marginBottom: 18 }
});
