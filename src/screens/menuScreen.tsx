import { DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { IconButton } from '@/components/button/iconButton';
import { Header } from '@/components/header/header';
import { Screen } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import type { ScreenProps } from '@/constants/routes';
import { useCompany } from '@/hooks/useCompany';
import { usePermission } from '@/hooks/usePermission';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>) {
    const { t } = useTranslation();
    const company = useCompany(useAppSelector(selectCompanyId));
    return (
        <Screen>
            <Header
                title={company.name}
                leading={
                    <IconButton
                        icon="menu"
                        label={t('menu.openMenu')}
                        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
                    />
                }
            />
            <ScreenScroll>
                {usePermission('spb.view') && (
                    <Button label={t('spb.title')} onPress={() => navigation.navigate('SpbList')} />
                )}
                {usePermission('pix.view') && (
                    <Button label={t('pix.title')} onPress={() => navigation.navigate('PixList')} />
                )}
                {usePermission('settlement.view') && (
                    <Button label={t('settlements.title')} onPress={() => navigation.navigate('SettlementList')} />
                )}
                {usePermission('tokens.manage') && (
                    <Button label={t('tokens.title')} onPress={() => navigation.navigate('Tokens')} />
                )}
            </ScreenScroll>
        </Screen>
    );
}
