import fc from 'fast-check';

import { buildUrl } from './request';

const CODE_UNITS = [...'ab &#%+=?/\'"é', '\uD83D', '\uDE00'];

test('any text reaches the server as one query value, with only lone surrogates replaced', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...CODE_UNITS), minLength: 1 }), (text) => {
            const url = buildUrl(
                { apiUrl: 'https://erp.example', language: 'en', fetch },
                { method: 'GET', pathSegments: ['list'], query: { text } }
            );
            expect([...new URL(url).searchParams]).toEqual([['text', Buffer.from(text).toString()]]);
        }),
        { seed: 1 }
    );
});
