import type { Company } from '@/api/schemas';
import { useAppSelector } from '@/redux/hooks';
import { selectCompany } from '@/redux/session/sessionSlice';

/** Pass the record's own `companyId`, so that a record is never shown under the selected company's name by mistake. */
export function useCompany(companyId: string): Company {
    return useAppSelector((state) => selectCompany(state, companyId)) ?? { id: companyId, name: companyId, taxId: '' };
}
