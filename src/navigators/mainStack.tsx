import { usePermission } from '@/hooks/usePermission';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';
import { MenuScreen } from '@/screens/menuScreen';
import { PixDetailScreen } from '@/screens/pixDetailScreen';
import { PixListScreen } from '@/screens/pixListScreen';
import { SettingsScreen } from '@/screens/settingsScreen';
import { SettlementDetailScreen } from '@/screens/settlementDetailScreen';
import { SettlementListScreen } from '@/screens/settlementListScreen';
import { SpbDetailScreen } from '@/screens/spbDetailScreen';
import { SpbListScreen } from '@/screens/spbListScreen';
import { TokensScreen } from '@/screens/tokensScreen';
import { Stack, useStackOptions } from './stack';

/** A route without permission does not exist. `navigationKey` closes a detail, and its sheet, on a company switch. */
export function MainStack() {
    const companyId = useAppSelector(selectCompanyId);
    const canViewSpb = usePermission('spb.view');
    const canViewPix = usePermission('pix.view');
    const canViewSettlements = usePermission('settlement.view');
    const canManageTokens = usePermission('tokens.manage');

    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Menu" component={MenuScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            {canViewSpb && (
                <>
                    <Stack.Screen name="SpbList" component={SpbListScreen} />
                    <Stack.Screen name="SpbDetail" component={SpbDetailScreen} navigationKey={companyId} />
                </>
            )}
            {canViewPix && (
                <>
                    <Stack.Screen name="PixList" component={PixListScreen} />
                    <Stack.Screen name="PixDetail" component={PixDetailScreen} navigationKey={companyId} />
                </>
            )}
            {canViewSettlements && (
                <>
                    <Stack.Screen name="SettlementList" component={SettlementListScreen} />
                    <Stack.Screen
                        name="SettlementDetail"
                        component={SettlementDetailScreen}
                        navigationKey={companyId}
                    />
                </>
            )}
            {canManageTokens && <Stack.Screen name="Tokens" component={TokensScreen} />}
        </Stack.Navigator>
    );
}
