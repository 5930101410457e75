import { StyleSheet, View } from 'react-native';
import { DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/button/touchable';
import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { layout, typography } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useAppSelector } from '@/redux/hooks';

const TARGET_PADDING = (layout.minTargetSize - typography.caption.lineHeight) / 2;

/** Names the company whose data a screen shows. */
export function CompanyLabel({ companyId }: { companyId: string }) {
    const company = useCompany(companyId);
    return (
        <View style={styles.row}>
            <Icon name="company" size={15} color="textSecondary" />
            <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={layout.maxFrameFontScale}
            >
                {company.name}
            </AppText>
        </View>
    );
}

/** A company label that opens the drawer when there is another company to choose. */
export function CompanySwitchButton({ companyId }: { companyId: string }) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const companyCount = useAppSelector((state) => state.session?.companies.length ?? 0);
    if (companyCount < 2) {
        return <CompanyLabel companyId={companyId} />;
    }
    return (
        <Touchable
            accessibilityHint={t('common.switchCompany')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            style={[styles.row, styles.button]}
        >
            <CompanyLabel companyId={companyId} />
            <Icon name="chevronDown" size={15} color="textSecondary" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        maxWidth: '100%',
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6
    },
    // The touch target extends beyond the line that the label occupies.
    button: { paddingVertical: TARGET_PADDING, marginVertical: -TARGET_PADDING }
});
