import type { TFunction } from 'i18next';

import { REJECTION_CODES, type Rejection } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { postPixPayment } from '@/api/recordEndpoints';
import type { PixTransfer } from '@/api/schemas';
import { showRecordNotice } from '@/redux/financialActions/actionNotices';
import { runFinancialAction } from '@/redux/financialActions/runFinancialAction';
import type { ActionOutcome } from '@/redux/financialActions/sendFinancialAction';
import { createSessionClient } from '@/redux/session/sessionClient';
import type { AppThunk } from '@/redux/types';

/** A server may report the last attempt as `INVALID_PIN` with `attemptsRemaining` 0. */
export function isPinLocked({ code, attemptsRemaining }: Rejection): boolean {
    return code === REJECTION_CODES.pinLocked || attemptsRemaining === 0;
}

export function canRetryPin(rejection: Rejection): boolean {
    return rejection.code === REJECTION_CODES.invalidPin && !isPinLocked(rejection);
}

/** What the app adds to the server's message: whom to ask after a lockout, or the attempts remaining. */
export function getPinHint(t: TFunction, rejection: Rejection): string | undefined {
    if (isPinLocked(rejection)) {
        return t('pix.pin.lockedHint');
    }
    const count = rejection.attemptsRemaining;
    return count === undefined ? undefined : t('common.attemptsRemaining', { count });
}

/** `pin` stays in this closure, so that it reaches no action and no state. */
export function payPixTransfer(transfer: PixTransfer, pin: string): AppThunk<Promise<ActionOutcome>> {
    return async (dispatch, _getState, { i18n: { t } }) => {
        const client = dispatch(createSessionClient());
        const outcome = await dispatch(
            runFinancialAction(transfer, (connection, record, idempotencyKey) =>
                postPixPayment(connection, record, idempotencyKey, pin)
            )
        );
        if (outcome.kind === 'rejected' && client?.isCurrent()) {
            const hint = getPinHint(t, outcome.rejection);
            if (hint) {
                dispatch(showRecordNotice(transfer, 'error', `${formatApiError(t, outcome.rejection)}\n${hint}`));
            }
        }
        return outcome;
    };
}
