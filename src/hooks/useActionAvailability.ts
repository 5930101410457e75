import type { FinancialRecord } from '@/api/records';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { useAppSelector } from '@/redux/hooks';

export function useActionAvailability(record: FinancialRecord) {
    return useAppSelector((state) => selectActionAvailability(state, record));
}
