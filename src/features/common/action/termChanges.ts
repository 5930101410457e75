import type { TFunction } from 'i18next';

import type { FinancialRecord } from '@/api/records';
import { getTermChanges } from '@/api/recordTerms';

/** One line per changed term, with its previous and current value. */
export function describeTermChanges(t: TFunction, previousRecord: FinancialRecord, record: FinancialRecord): string {
    return getTermChanges(previousRecord, record)
        .map(({ name, ...values }) => t('actions.termChange', { term: t(`actions.terms.${name}`), ...values }))
        .join('\n');
}
