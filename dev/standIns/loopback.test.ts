import { isLoopbackHttpsUrl } from './loopback';

test.each([
    'https://localhost',
    'https://LOCALHOST:8443/api',
    'https://127.0.0.1:6000',
    'https://127.8.9.10',
    'https://127.1',
    'https://[::1]:8443',
    'https://[0:0:0:0:0:0:0:1]'
])('accepts %s', (address) => {
    expect(isLoopbackHttpsUrl(new URL(address))).toBe(true);
});

test.each([
    'http://localhost:8443',
    'file://localhost/tmp/example',
    'https://finance.example',
    'https://localhost.example',
    'https://127.0.0.1.example',
    'https://localhost@finance.example',
    'https://finance.example/@localhost',
    'https://192.0.2.1',
    'https://0.0.0.0',
    'https://[::]',
    'https://[::ffff:192.0.2.1]'
])('rejects %s', (address) => {
    expect(isLoopbackHttpsUrl(new URL(address))).toBe(false);
});
