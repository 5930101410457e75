import { postSettlementCancellation } from '@/api/recordEndpoints';
import type { Settlement } from '@/api/schemas';
import { runFinancialAction } from '@/redux/financialActions/runFinancialAction';

export function cancelSettlement(settlement: Settlement, reason: string) {
    return runFinancialAction(settlement, (connection, record, idempotencyKey) =>
        postSettlementCancellation(connection, record, idempotencyKey, reason)
    );
}
