import fc from 'fast-check';

import { buildSetupLink, parseSetupLink } from './setupLink';

const SCOPE = { apiUrl: 'https://erp.example:8443/api', databaseId: 'aurora_prod' };
const LINK = 'rubrica://setup?url=https%3A%2F%2Ferp.example%3A8443%2Fapi&database=aurora_prod';

test('builds a link from the address and the database ID only', () => {
    const serverConfig = { ...SCOPE, databaseName: 'Aurora Produção' };
    expect(buildSetupLink(serverConfig)).toBe(LINK);
});

test.each([
    LINK,
    `Segue o link: ${LINK}.`,
    `_${LINK}_`,
    `\`${LINK}\``,
    `[Rubrica](${LINK})`,
    `${LINK}👍`,
    `${LINK}<${LINK}>`,
    `\u200E${LINK}\r\nAtt, Ana`,
    `https://old.example${LINK}`,
    `${LINK}&source=mail#top`,
    LINK.replace('&', '&amp;'),
    LINK.replace('rubrica://setup', 'Rubrica://setup/'),
    'rubrica://setup?database=aurora_prod&url=ERP.example:8443/api/'
])('reads %j', (text) => expect(parseSetupLink(text)).toEqual(SCOPE));

test.each([
    ['no query', 'rubrica://setup'],
    ['no database', 'rubrica://setup?url=erp.example&database='],
    ['no address', 'rubrica://setup?database=aurora_prod'],
    ['an http address', LINK.replace('https', 'http')],
    ['credentials', LINK.replace('erp.', 'erp.example%40other.')],
    ['two addresses', `${LINK}&url=other.example`],
    ['a second, different link', `${LINK} ou ${LINK.replace('prod', 'hml')}`],
    ['a line wrap in the address', LINK.replace('example', 'exam\nple')],
    ['an oversized query', LINK + 'a'.repeat(10_000)]
])('rejects a link with %s', (_description, text) => expect(parseSetupLink(text)).toBeNull());

test('round-trips any database ID, also inside a message', () => {
    const databaseIdArbitrary = fc.oneof(
        fc.string({ unit: 'binary', minLength: 1 }),
        fc.string({ unit: fc.constantFrom(...'a1ç .*_-+~&=%#?!)\n\u200B\uFEFF', '&amp;', '%20'), minLength: 1 })
    );
    fc.assert(
        fc.property(databaseIdArbitrary, fc.constantFrom('$', 'Segue: $.', '*$*', '<$>'), (databaseId, template) => {
            const scope = { apiUrl: 'https://erp.example/finan%C3%A7as/a+b&c', databaseId };
            expect(parseSetupLink(template.replace('$', buildSetupLink(scope)))).toEqual(scope);
        }),
        { seed: 20270111, numRuns: 500 }
    );
});
