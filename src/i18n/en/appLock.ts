export const appLock = {
    title: 'Locked',
    message: 'Use your face or fingerprint to continue.',
    unavailable:
        'Biometrics are unavailable, or have changed on this phone since you signed in. Sign in again with your password.',
    prompt: 'Unlock Rubrica',
    unlock: 'Unlock',
    unseenResult: 'Rubrica locked before it could show the result of your last action. Sign in and check its status.',
    signInAgain: 'Sign in again'
};
