export const auth = {
    tagline: 'Treasury approvals, wherever you are',
    username: 'Username',
    usernameRequired: 'Enter your username.',
    passwordRequired: 'Enter your password.',
    inputTooLong: 'This is longer than 1,024 characters. Check what you pasted.',
    signIn: 'Sign in',
    invalidCredentials: 'Incorrect username or password',
    retryIn: 'Try again in {{time}}',
    rateLimited: 'Too many attempts',
    sessionNotSaved: 'This phone could not save your session. You will need to sign in again next time.',
    clockPastExpiry: 'This phone’s clock is too far ahead. Turn on automatic date and time, then sign in again.',
    deviceNotRemembered: 'This device could not be remembered. The code will be asked for next time.',
    code: {
        title: 'Two-step verification',
        step: 'Step 2 of 2',
        instruction: 'Enter the 6-digit code from your authenticator app for',
        label: 'Verification code',
        remember: 'Remember this device',
        rememberHint: 'Skip the code next time you sign in',
        paste: 'Paste code',
        verifying: 'Checking the code…',
        notACode: 'That is not a 6-digit code. Copy only the code from your authenticator app.',
        incorrect: 'Incorrect code',
        tooManyAttempts: 'Five incorrect codes. Sign in again to get a new try.',
        challengeExpired: 'The verification took too long and expired. Sign in again.',
        alreadyUsed: 'Each code works only once. Wait for your authenticator app to show the next one.',
        notChecked: 'The code could not be checked, and this did not count as an attempt.',
        trustRejected: 'The server no longer remembers this device, so it needs a code again.',
        clockBehind: 'This phone’s clock is {{duration}} behind the server. Turn on automatic date and time.',
        clockAhead: 'This phone’s clock is {{duration}} ahead of the server. Turn on automatic date and time.'
    },
    help: {
        title: 'Need help?',
        source: {
            title: 'Where the code comes from',
            message:
                'Open the authenticator app you set up with your company, such as Google or Microsoft Authenticator. The code changes every 30 seconds and never comes by SMS.'
        },
        rejected: {
            title: 'The code is not accepted',
            message:
                'Use the entry for this account, and turn on automatic date and time on the phone that shows the code.'
        },
        lost: {
            title: 'Lost your authenticator?',
            message: 'Ask your system administrator to reset your two-step verification. Never tell anyone a code.'
        }
    }
};
