import { useState } from 'react';

import { Screen } from '@/components/layout/screen';
import { MenuContent } from '@/features/menu/menuContent';
import { MenuHeader } from '@/features/menu/menuHeader';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';

export function MenuScreen() {
    const companyId = useAppSelector(selectCompanyId);
    const [areAmountsHidden, setAreAmountsHidden] = useState(false);
    return (
        <Screen>
            <MenuHeader
                areAmountsHidden={areAmountsHidden}
                onToggleAmounts={() => setAreAmountsHidden(!areAmountsHidden)}
            />
            {/* The key discards the previous company's offline status and scroll position. */}
            <MenuContent key={companyId} companyId={companyId} areAmountsHidden={areAmountsHidden} />
        </Screen>
    );
}
