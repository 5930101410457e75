export const appLock = {
    unlock: 'Unlock'
};
