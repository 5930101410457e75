export const settlements = {
    title: 'Settled Schedules',
    detailTitle: 'Settlement',
    searchLabel: 'Description or schedule',
    empty: 'No settlements in this period',
    snapshotSearch: 'While you are offline, only the results for “{{text}}” are available.',
    settledOn: 'Settled on {{date}}',
    linkedSchedule: 'Linked schedule',
    company: 'Company',
    accountFilter: {
        title: 'Filter by account',
        label: 'Account: {{account}}',
        placeholder: 'Bank, branch or number',
        all: 'All accounts',
        applied: 'The list is filtered by the account “{{account}}”.',
        clear: 'Show all accounts'
    },
    attachments: {
        count_one: '{{count}} attachment',
        count_other: '{{count}} attachments',
        none: 'No attachments',
        unknownType: 'File',
        megabytes: '{{integer}}.{{fraction}} MB',
        download: 'Download attachment {{name}}',
        downloading: 'Downloading {{name}}',
        cancel: 'Cancel download of {{name}}',
        ready: 'Ready. Tap to open.',
        open: 'Open {{name}}',
        tooLarge: 'This attachment is larger than {{limit}} MB. Open it in the finance system.',
        interrupted: 'The download was interrupted. Check your connection and this phone’s free space.',
        invalidFile: 'The server sent an incomplete or different file. Try again, or tell IT.',
        shareFailed: 'This phone could not open the attachment. Try again.'
    },
    cancellation: {
        start: 'Cancel settlement',
        reason: 'Reason',
        reasonPlaceholder: 'Why is it being canceled?',
        reasonLength: '{{length}} of {{limit}} characters',
        reasonTooShort: 'Write at least {{limit}} characters.',
        reasonTooLong: 'The reason has {{length}} characters. Shorten it to {{limit}}.',
        continue: 'Continue',
        confirmTitle: 'Cancel this settlement?',
        warning: 'Canceling the record does not bring the money back.',
        confirm: 'Confirm cancellation'
    }
};
