import { URL } from 'node:url';
import fc from 'fast-check';

import { normalizeServerUrl, type AddressError } from './serverUrl';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 1_000 };

const INPUTS_BY_API_URL: Record<string, string[]> = {
    'https://erp.example': [
        ' https://erp.example/ ',
        'erp.example',
        'ERP.example.',
        'https://erp.example:443',
        '\u00A0https://erp.example\r\n',
        '\u200Ehttps://erp.\u200Bexam\u00ADple\uFEFF',
        'https:/erp.example',
        'https//erp.example',
        'https;//erp.example',
        'https: //erp.example',
        'https:erp.example',
        'https://https://erp.example',
        '\\\\erp.example',
        'https://erp.example?email=ana@aurora.example',
        'Consegue abrir https://erp.example?',
        'Acesse https://erp.example com seu usuário',
        'O endereço é erp.example. Qualquer dúvida, avise.',
        'erp.example<https://erp.example/>'
    ],
    'https://erp.example/api': [
        'Segue o endereço: https://erp.example/api.',
        'Servidor: erp.example/api',
        'Acesse erp.example/api',
        '• erp.example/api⬅️',
        'Endereço:https://erp.example/api',
        'https://erp.example/api?lang=pt#top',
        'https://erp.example/api/#/login',
        'https://erp.example/api?next=https%3A%2F%2Ferp.example%2Fhome',
        'https:\\\\erp.example\\api\\',
        'https://erp.example//v1/../api//',
        '“https://erp.example/api”',
        '(https://erp.example/api)',
        '*https://erp.example/api*',
        '_https://erp.example/api_',
        '```https://erp.example/api```',
        '👉https://erp.example/api👍',
        '[11/01/2027 09:40] Ana TI: https://erp.example/api\n[11/01/2027 09:41] Ana TI: testa aí',
        '[ERP](https://erp.example/api)',
        '[https://erp.example/api](https://erp.example/api)',
        'https://erp.example/api. Obrigado',
        '1. Instale o app\n2. Informe https://erp.example/api\n3. Escolha a base',
        'Bom dia,\r\n\r\n<https://erp.example/api>\r\n\r\nAtt,\r\nAna (ana@aurora.example)'
    ],
    'https://erp.example/Api': ['Https://ERP.example/Api'],
    'https://erp.example:8443/finance': ['erp.example:8443/finance/', 'Use: erp.example:8443/finance (porta 8443)'],
    'https://erp.example/finan%C3%A7as': ['erp.example/finanças'],
    'https://a.example/@b.example': ['https://a.example/@b.example'],
    'https://192.0.2.10:8443': ['192.0.2.10:8443', 'O servidor é 192.0.2.10:8443.'],
    'https://[2001:db8::1]:8443': ['[2001:DB8::1]:8443'],
    'https://financeiro': ['financeiro', 'FINANCEIRO/', 'Use https://financeiro na rede interna'],
    'https://srv-erp01:8443/api': ['srv-erp01:8443/api']
};

const INPUTS_BY_ERROR: Record<Exclude<AddressError, 'tooLong'>, string[]> = {
    empty: ['', ' \n', '\u200B'],
    insecure: ['http://erp.example', 'HTTP://erp.example', 'http//erp.example', 'Segue: http://erp.example/api.'],
    unsupportedScheme: ['ftp://erp.example', 'htps://erp.example', 'file:///erp', 'wss://erp.example'],
    credentials: [
        'user@erp.example',
        'https://user:secret@erp.example',
        'https://erp.example@other.example',
        'https://admin:123#4@erp.example',
        'AURORA\\ana@erp.example'
    ],
    nonAsciiHost: ['finanças.example', 'https://\u0435rp.example', 'erp–01.example', 'https://\u212Aerp.example'],
    multipleAddresses: [
        'https://a.example https://b.example',
        'a.example,b.example',
        'https://erp.example/prod ou https://erp.example/hml',
        'http://erp.example ou https://erp.example',
        'https://a.example/apihttps://b.example/api',
        'https://financeiro.auro\nra.example',
        'https://checker.example/v3/__https://erp.example__;!!abc'
    ],
    wrappedLink: [
        'https://safelinks.example/?url=https%3A%2F%2Ferp.example%2Fapi&data=05',
        'https://search.example/url?q=https://erp.example/api'
    ],
    partialAddress: [
        'erp. aurora.example',
        'erp aurora.example',
        'http: erp.example',
        'Servidor: erp01\nUsuário: ana.lima',
        'O servidor é erp01 e o usuário é ana.lima',
        'erp,aurora.example',
        'O endereço é erp. Aurora.example',
        'O endereço é erp-\naurora.example',
        'erp.example.com br',
        'https://erp.example.com,br',
        'https://erp.example.com .br',
        'https://erp.example. Com. Br',
        'Use https://erp.example.com. br e escolha a base',
        'https://erp. Example',
        'https://erp.exam\nple',
        'https://erp.exam\nple/api',
        'https://erp.example: 8443',
        'https://erp.example;8443/api',
        'https://erp.example/api na porta 8443',
        'https://192.0.2.1 0',
        'https://erp.example /api',
        'https://erp.example/minha api',
        'https://erp.example.com…',
        'https://erp.example/fin...'
    ],
    invalid: [
        'https://',
        'htps//erp.example',
        'qual é o endereço',
        'erp..example',
        'https://erp-\nAurora',
        'erp.example:99999',
        '8443',
        '192.0.2',
        '192.0.2.010',
        '192.0.2.256',
        'https://%65rp.example',
        'erp.example/100%'
    ]
};

describe.each(Object.entries(INPUTS_BY_API_URL))('returns %s', (apiUrl, inputs) => {
    test.each(inputs)('for %j', (input) => expect(normalizeServerUrl(input)).toEqual({ apiUrl }));
});

describe.each(Object.entries(INPUTS_BY_ERROR))('rejects as %s', (error, inputs) => {
    test.each(inputs)('%j', (input) => expect(normalizeServerUrl(input)).toEqual({ error }));
});

test('accepts 2,048 characters and rejects more, counting the added scheme', () => {
    const apiUrl = 'https://erp.example/'.padEnd(2_048, 'a');
    expect(normalizeServerUrl(apiUrl)).toEqual({ apiUrl });
    expect(normalizeServerUrl(`${apiUrl}a`)).toEqual({ error: 'tooLong' });
    expect(normalizeServerUrl('erp.example/'.padEnd(2_048, 'a'))).toEqual({ error: 'tooLong' });
});

describe('properties', () => {
    const addressArbitrary = fc.record({
        scheme: fc.constantFrom('https://', 'HTTPS://', 'https:\\\\', ''),
        host: fc.oneof(fc.stringMatching(/^[a-g][a-z\d]{1,6}(-[a-z]{2})?\.[a-z]{2,6}\.(example|com\.br)$/), fc.ipV4()),
        port: fc.constantFrom('', ':8443'),
        path: fc.stringMatching(/^(\/[a-zA-Z\d]{1,5}){0,2}$/)
    });
    const noiseArbitrary = fc.oneof(
        fc.constantFrom(...' \n./\\:;,@?#%*_-![]()…ç\u200B', '..', '//', '%2e', '%2F', 'http', 'https:', 'https%3A//'),
        fc.string({ unit: 'binary', maxLength: 2 })
    );
    const mutatedAddressArbitrary = fc
        .tuple(addressArbitrary, fc.array(fc.tuple(fc.nat(50), noiseArbitrary), { maxLength: 4 }))
        .map(([{ scheme, host, port, path }, insertions]) =>
            insertions.reduce(
                (text, [index, noise]) => text.slice(0, index) + noise + text.slice(index),
                scheme + host + port + path
            )
        );

    test('never throws, yields only https, and is idempotent', () => {
        const inputArbitrary = fc.oneof(
            { arbitrary: mutatedAddressArbitrary, weight: 6 },
            fc.webUrl({ withQueryParameters: true, withFragments: true }),
            fc.string({ unit: 'binary' })
        );
        let acceptedCount = 0;
        fc.assert(
            fc.property(inputArbitrary, (input) => {
                const { apiUrl } = normalizeServerUrl(input);
                if (apiUrl !== undefined) {
                    acceptedCount += 1;
                    const { host, pathname } = new URL(`${apiUrl}/databases`);
                    expect(`https://${host}${pathname}`).toBe(`${apiUrl}/databases`);
                    expect(normalizeServerUrl(apiUrl)).toEqual({ apiUrl });
                }
            }),
            PROPERTY_OPTIONS
        );
        expect(acceptedCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns / 4);
    });

    test('finds the same address inside a message', () => {
        const templateArbitrary = fc.constantFrom('$', ' $/ ', 'Segue o endereço: $.', 'Use o "$", por favor', '*$*');
        fc.assert(
            fc.property(addressArbitrary, templateArbitrary, ({ scheme, host, port, path }, template) => {
                const location = host + port + path;
                const { apiUrl } = normalizeServerUrl(template.replace('$', scheme + location));
                expect(apiUrl).toBe(`https://${location}`);
            }),
            PROPERTY_OPTIONS
        );
    });

    test('never yields another host or port after a stray separator', () => {
        const separatorArbitrary = fc.constantFrom(' ', '\r\n', ',', ';');
        fc.assert(
            fc.property(addressArbitrary, fc.nat(40), separatorArbitrary, (address, index, separator) => {
                const text = address.scheme + address.host + address.port + address.path;
                const { apiUrl } = normalizeServerUrl(text.slice(0, index) + separator + text.slice(index));
                expect([undefined, address.host + address.port]).toContain(apiUrl && new URL(apiUrl).host);
            }),
            PROPERTY_OPTIONS
        );
    });
});
