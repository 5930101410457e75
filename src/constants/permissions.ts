export type Permission =
    'spb.view' | 'spb.approve' | 'pix.view' | 'pix.pay' | 'settlement.view' | 'settlement.cancel' | 'tokens.manage';
