export type Permission =
    'spb.view' | 'spb.approve' | 'pix.view' | 'pix.pay' | 'settlement.view' | 'settlement.cancel' | 'tokens.manage';

/** The permission for each record type's financial action. */
export const ACTION_PERMISSIONS = { spb: 'spb.approve', pix: 'pix.pay', settlement: 'settlement.cancel' } as const;
