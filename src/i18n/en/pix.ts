export const pix = {
    title: 'PIX',
    detailTitle: 'PIX transfer',
    searchLabel: 'Name, key or amount',
    statusFilter: 'Status',
    allStatuses: 'All',
    otherStatusesHidden: 'Only the status “{{status}}” is shown.',
    showAllStatuses: 'Show all statuses',
    syncedAt: 'Synced {{time}}',
    keyTypes: { cpf: 'CPF', cnpj: 'CNPJ', phone: 'Phone', email: 'Email', evp: 'Random key' },
    keyLabels: {
        cpf: 'PIX key (CPF)',
        cnpj: 'PIX key (CNPJ)',
        phone: 'PIX key (phone)',
        email: 'PIX key (email)',
        evp: 'PIX key (random)'
    },
    endToEndId: 'End-to-end ID',
    notIssuedYet: 'Not issued yet',
    notAvailable: 'Not available',
    lastSync: 'Last sync',
    neverSynced: 'Never',
    pay: 'Pay',
    confirmTitle: 'Enter your transaction PIN',
    confirm: 'Confirm payment',
    pin: {
        hint: '4 to 6 digits',
        digitCount: 'Digits entered: {{digitCount}}',
        deleteDigit: 'Delete last digit',
        invalid: 'Incorrect PIN',
        locked: 'Payments are locked',
        lockedHint: 'Ask your system administrator to unlock your PIN.'
    },
    sync: {
        label: 'Sync with bank',
        cooldown: 'You can sync again in {{duration}}',
        unchanged: 'No change: the PIX of {{amount}} to {{name}} still shows as {{status}}',
        incomplete: 'Could not sync with the bank. The payment itself is not affected.'
    }
};
