export const actions = {
    spb: {
        succeeded: '{{amount}} to {{name}} approved',
        currentStatus: 'The transfer of {{amount}} to {{name}} is now {{status}}',
        failed: 'The transfer of {{amount}} to {{name}} has an error',
        unconfirmedTitle: 'This approval may have gone through.',
        unconfirmedMessage: 'The server did not answer. Check its status before you approve again.',
        missing:
            'An approval sent at {{time}} was never confirmed, and its transfer of {{date}} is no longer listed. Check it in the finance system.'
    },
    pix: {
        succeeded: '{{amount}} paid to {{name}}',
        currentStatus: 'The PIX of {{amount}} to {{name}} is now {{status}}',
        failed: 'The PIX of {{amount}} to {{name}} failed',
        unconfirmedTitle: 'This payment may have gone through.',
        unconfirmedMessage: 'The server did not answer. Check its status before you pay again.',
        missing:
            'A payment sent at {{time}} was never confirmed, and its PIX of {{date}} is no longer listed. Check it in the finance system.'
    },
    settlement: {
        succeeded: 'Settlement of {{amount}} canceled: {{name}}',
        currentStatus: 'The settlement of {{amount}} for {{name}} is now {{status}}',
        unconfirmedTitle: 'This cancellation may have gone through.',
        unconfirmedMessage: 'The server did not answer. Check its status before you cancel again.',
        missing:
            'A cancellation sent at {{time}} was never confirmed, and its settlement of {{date}} is no longer listed. Check it in the finance system.'
    },
    unknownStatus: '{{name}} ({{amount}}) has a status that Rubrica does not know. Check it in the finance system.',
    alreadyApproved: 'Already approved',
    outcomeUnknown: 'The server did not confirm. Rubrica is checking the status.',
    notSent: {
        unavailable: 'Nothing was sent. Check the record and your connection, then try again.',
        storageFailure:
            'Nothing was sent, because this phone could not save a record of it. Free some space and try again.'
    },
    checkStatus: 'Check status',
    stillUnconfirmed: 'No change yet. If there is still none 2 minutes after it was sent, you can try again.',
    canRetry: 'The server shows no change. You can try again.',
    dismissMissing: 'Dismiss',
    recordNotFound: 'The server no longer lists this record on its date. Check it in the finance system.',
    statusChanged: 'The status changed to “{{status}}”. There is nothing to confirm.',
    termsChanged: 'Changed since you opened it',
    termChange: '{{term}}: from {{previous}} to {{current}}',
    acceptChanges: 'I have checked the new details',
    earlierAttempt: 'An attempt at {{time}} was never confirmed. The server shows no change since then.',
    offline: 'Nothing is sent or queued while you are offline.',
    to: 'To',
    from: 'From',
    date: 'Date',
    terms: {
        amount: 'Amount',
        beneficiary: 'Beneficiary',
        receiver: 'Receiver',
        description: 'Description',
        bank: 'Bank',
        branch: 'Branch',
        account: 'Account',
        pixKey: 'PIX key'
    },
    payingCompany: 'Paying company'
};
