export const tokens = {
    title: 'Tokens',
    introduction: 'Devices and sessions that can reach your account. Delete any you do not recognize.',
    thisDevice: 'This device',
    others: 'Others',
    noOthers: 'No other device is signed in.',
    empty: 'No active tokens',
    emptyHint: 'Devices appear here after they sign in.',
    unnamed: 'Unnamed device',
    created: 'Created {{date}}',
    lastUsed: 'Last used {{duration}} ago',
    usedJustNow: 'Last used just now',
    neverUsed: 'Never used',
    deleteNamed: 'Delete {{label}}',
    deleteOthers: 'Delete all other tokens',
    deletion: {
        title_one: 'Delete this token?',
        title_other: 'Delete {{count}} tokens?',
        message_one: 'Its device will be signed out and no longer remembered. You stay signed in here.',
        message_other: 'Their devices will be signed out and no longer remembered. You stay signed in here.',
        currentWarning:
            'This is the device you are using. Deleting its token signs you out, and it will no longer be remembered.',
        moreTokens: 'and {{count}} more',
        confirm: 'Delete',
        confirmCurrent: 'Delete and sign out',
        prompt_one: 'Delete {{label}}',
        prompt_other: 'Delete {{count}} tokens',
        biometricsFailed: 'Biometrics not confirmed. Nothing was deleted.',
        biometricsUnavailable: 'Biometrics are unavailable. Enter the password you sign in with.',
        invalidPassword: 'That was not your password. Type it again.',
        usePassword: 'Use password instead'
    },
    results: {
        deleted_one: 'Token deleted: {{labels}}',
        deleted_other: '{{count}} tokens deleted',
        signedOut: 'Token deleted. This device is signed out.',
        notDeleted: 'Not deleted: {{labels}}',
        alreadyDeleted: 'Already deleted: {{labels}}',
        unlisted: 'The server did not confirm, but the list no longer shows {{labels}}',
        listed: 'The server did not confirm, and the list still shows {{labels}}',
        unverified: 'The server did not confirm. Refresh the list to see whether it still shows {{labels}}'
    }
};
