export const errors = {
    rejected: {
        title: 'Request refused',
        message: 'The server refused the request (error {{status}}).'
    },
    sessionExpired: {
        title: 'Session expired',
        message: 'Sign in again.'
    },
    unreachable: {
        title: 'Server unreachable',
        message: 'Check your connection and your VPN.'
    },
    timeout: {
        title: 'The server took too long',
        message: 'Check your connection and your VPN, then try again.'
    },
    redirected: {
        title: 'The server’s address has changed',
        message: 'Ask IT for the new address and update it in Settings.'
    },
    httpError: {
        title: 'Server error',
        message: 'The server answered with error {{status}}. Try again in a few minutes, or tell IT.'
    },
    invalidResponse: {
        title: 'Unexpected answer',
        message: 'The server sent something that Rubrica cannot read. Try again, or tell IT.'
    },
    tooManyRows: {
        title: 'Too many records',
        message: 'This period has more than 10,000 records. Choose a shorter period.'
    },
    offline: {
        title: 'Offline',
        message: 'This list is not saved on this phone. Check your connection and your VPN.'
    },
    forbidden: {
        title: 'No access',
        message: 'Your profile does not allow this. Ask your system administrator.'
    }
};
