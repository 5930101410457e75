export const menu = {
    logout: 'Logout',
    openMenu: 'Open menu'
};
