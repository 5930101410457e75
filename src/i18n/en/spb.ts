export const spb = {
    title: 'SPB to Send',
    detailTitle: 'SPB transfer',
    hideClosed: 'Hide completed/canceled',
    searchLabel: 'Name, purpose or amount',
    closedHidden: 'Completed and canceled transfers are hidden.',
    branchNumber: 'Branch\u00A0{{branch}}',
    accountNumber: 'Account\u00A0{{account}}',
    createdBy: 'Created by',
    approve: 'Approve',
    confirmTitle: 'Approve this transfer?',
    confirm: 'Confirm approval',
    duplicate: {
        title: 'Possible duplicate.',
        sent: 'The same amount went to this account on {{date}}.',
        notSent: 'Another transfer of the same amount to this account is dated {{date}} ({{status}}).',
        checking: 'Checking for duplicates…',
        failed: 'Could not check for duplicates.'
    }
};
