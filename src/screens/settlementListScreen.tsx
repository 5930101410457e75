import { SettlementList } from '@/features/settlements/settlementList';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';

export function SettlementListScreen() {
    // The key discards the previous company's filters, account suggestions and open sheet.
    return <SettlementList key={useAppSelector(selectCompanyId)} />;
}
