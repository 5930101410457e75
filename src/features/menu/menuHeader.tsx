import { StyleSheet, View } from 'react-native';
import { DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/button/iconButton';
import { Touchable } from '@/components/button/touchable';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { layout } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/redux/hooks';
import { selectCompany, selectCompanyId, selectSession } from '@/redux/session/sessionSlice';
import { formatTaxId } from '@/util/taxId';
import { selectTransferTypes } from './transferTypes';

interface MenuHeaderProps {
    areAmountsHidden: boolean;
    onToggleAmounts: () => void;
}

/** Names the selected company, or the user when there is no company. */
export function MenuHeader({ areAmountsHidden, onToggleAmounts }: MenuHeaderProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const insets = useSafeAreaInsets();
    const session = useAppSelector(selectSession);
    const company = useAppSelector((state) => selectCompany(state, selectCompanyId(state)));
    const hasAmounts = useAppSelector(selectTransferTypes).length > 0;
    const canSwitchCompany = (session?.companies.length ?? 0) > 1;
    const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());

    const title = (
        <>
            <View style={styles.name}>
                <AppText
                    role="heading"
                    variant="cardAmount"
                    numberOfLines={2}
                    maxFontSizeMultiplier={layout.maxFrameFontScale}
                >
                    {(company ?? session)?.name}
                </AppText>
                {canSwitchCompany && <Icon name="chevronDown" size={18} color="textSecondary" />}
            </View>
            {company?.taxId ? (
                <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={layout.maxFrameFontScale}>
                    {formatTaxId(company.taxId)}
                </AppText>
            ) : null}
        </>
    );

    return (
        <View style={[styles.header, { paddingTop: insets.top + 4 }]}>
            <IconButton icon="menu" label={t('menu.openMenu')} onPress={openDrawer} />
            {canSwitchCompany ? (
                <Touchable accessibilityHint={t('common.switchCompany')} onPress={openDrawer} style={styles.title}>
                    {title}
                </Touchable>
            ) : (
                <View style={styles.title}>{title}</View>
            )}
            {hasAmounts && (
                <IconButton
                    icon={areAmountsHidden ? 'eyeOff' : 'eye'}
                    label={t(areAmountsHidden ? 'menu.showAmounts' : 'menu.hideAmounts')}
                    size={22}
                    color="textSecondary"
                    onPress={onToggleAmounts}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingHorizontal: layout.gutter, paddingBottom: 8 },
    title: { flex: 1, minHeight: layout.minTargetSize, justifyContent: 'center' },
    name: { flexDirection: 'row', alignItems: 'center', gap: 4 }
});
