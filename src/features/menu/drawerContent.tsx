import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { useAppDispatch } from '@/redux/hooks';
import { signOut } from '@/redux/session/sessionLifecycle';

export function DrawerContent({ navigation }: DrawerContentComponentProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <ScreenScroll>
            <Button label={t('settings.title')} onPress={() => navigation.navigate('Main', { screen: 'Settings' })} />
            <Button label={t('menu.logout')} variant="danger" onPress={() => void dispatch(signOut())} />
        </ScreenScroll>
    );
}
