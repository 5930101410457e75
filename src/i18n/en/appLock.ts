export const appLock = {
    title: 'Locked',
    message: 'Use your face or fingerprint to continue.',
    unavailable:
        'Biometrics are unavailable, or have changed on this phone since you signed in. Sign in again with your password.',
    prompt: 'Unlock Rubrica',
    unlock: 'Unlock',
    signInAgain: 'Sign in again'
};
