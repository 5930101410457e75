export const settings = {
    title: 'Settings',
    subtitle: 'Connect to your company’s finance server.',
    serverAddress: 'Server address',
    addressPlaceholder: 'finance.yourcompany.com.br',
    addressHint: 'Type or paste the address from your IT team, or a setup link from a colleague.',
    clearAddress: 'Clear address',
    findDatabases: 'Find databases',
    databaseCount_one: '{{count}} database on this server',
    databaseCount_other: '{{count}} databases on this server',
    searchDatabases: 'Search databases',
    noDatabaseMatches: 'No database matches your search.',
    selectedDatabase: 'Selected: {{name}}',
    save: 'Save',
    saveFailed: 'Could not save on this phone. Your previous settings are kept. Free some space and try again.',
    unreadableConfig: 'The saved server could not be read. Enter its address again.',
    currentDatabase: 'Current database',
    savedOn: 'Saved on {{date}}',
    language: 'Language',
    languages: {
        system: 'Phone’s language',
        en: 'English',
        'pt-BR': 'Português'
    },
    version: 'Version',
    addressErrors: {
        empty: 'Enter the server’s address.',
        tooLong: 'This text has more than 2,048 characters. Paste only the address.',
        insecure: 'An http address is not secure. Use the server’s https address.',
        unsupportedScheme: 'The address must start with https://.',
        credentials: 'The address cannot contain a username or “@”. Enter only the server.',
        nonAsciiHost: 'The server’s name has an accent or a look-alike letter. Type it in plain letters.',
        multipleAddresses: 'This text has more than one address. Keep only the server’s.',
        wrappedLink:
            'This link goes through another site, such as an e-mail link checker. Type the server’s own address.',
        partialAddress: 'The address looks split, cut short or mixed with other text. Enter only the whole address.',
        invalid: 'This is not a valid address. It should look like https://finance.yourcompany.com.br.',
        invalidLink: 'This setup link is incomplete or has no secure address. Ask for a new one.'
    },
    lookupErrors: {
        offline: {
            title: 'Offline',
            message: 'Turn on Wi-Fi or mobile data, then try again.'
        },
        unreachable: {
            title: 'Server unreachable',
            message: 'Check the address and your VPN. If both are right, ask IT about the server’s certificate.'
        },
        timeout: {
            title: 'The server took too long',
            message: 'It did not answer in 20 seconds. Check your VPN and try again.'
        },
        notAnApi: {
            title: 'No finance server at this address',
            message: 'Something else answered. Check the end of the address, such as /api, with IT.'
        },
        redirected: {
            title: 'This address redirects',
            message: 'It leads to {{url}}. Use that address only if you recognize it.'
        },
        unusableRedirect: {
            title: 'This address redirects',
            message: 'It does not lead to a secure finance server. Ask IT for the direct https address.'
        },
        rejected: {
            title: 'The server refused to list its databases',
            message: 'Connect to the company’s network or VPN, or ask IT to allow the list.'
        },
        serverError: {
            title: 'Server error',
            message: 'The server answered with error {{status}}. Try again in a few minutes, or tell IT.'
        },
        noDatabases: {
            title: 'No databases on this server',
            message: 'Check the address, or ask your system administrator to enable a database.'
        }
    },
    useRedirectTarget: 'Use that address',
    change: {
        title: 'Change database?',
        message:
            'This signs you out, erases the lists saved on this phone, and forgets this device, so the verification code is asked for again.',
        current: 'Current',
        next: 'New',
        confirm: 'Change database'
    },
    share: {
        title: 'Set up a colleague',
        message:
            'Ask them to scan this with their phone’s camera, or send them the link. It holds only the address and the database.',
        qrCode: 'QR code of the setup link',
        copyLink: 'Copy link',
        linkCopied: 'Link copied'
    },
    link: {
        title: 'Setup link for {{host}}',
        message: 'Nothing has been sent or saved. If this is your company’s server, tap Find databases.',
        databaseMissing: 'The link’s database, {{id}}, is not on this server. Choose one below.'
    }
};
