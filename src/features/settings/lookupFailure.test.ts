import { classifyLookupError } from './lookupFailure';

const API_URL = 'https://erp.example/api';

test.each([
    ['https://new.example/api/databases', { cause: 'redirected', url: 'https://new.example/api' }],
    ['https://new.example/api/databases/?lang=pt', { cause: 'redirected', url: 'https://new.example/api' }],
    ['http://new.example/api/databases', { cause: 'unusableRedirect' }],
    [`${API_URL}/databases/`, { cause: 'unusableRedirect' }],
    [`https://sso.example/login?next=${API_URL}/databases`, { cause: 'unusableRedirect' }]
])('classifies a redirect to %s', (targetUrl, expectedFailure) => {
    expect(classifyLookupError({ kind: 'redirected', targetUrl }, API_URL, true)).toEqual(expectedFailure);
});

test.each([
    [403, 'rejected'],
    [404, 'notAnApi'],
    [405, 'notAnApi'],
    [408, 'timeout'],
    [503, 'serverError']
])('classifies status %i as %s', (status, expectedCause) => {
    expect(classifyLookupError({ kind: 'httpError', status }, API_URL, true).cause).toBe(expectedCause);
});
