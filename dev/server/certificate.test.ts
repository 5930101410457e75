import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate } from 'selfsigned';

import { loadTlsCredentials } from './certificate';

const SERVER_AUTH_OID = '1.3.6.1.5.5.7.3.1';

let directory: string;

beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'rubrica-certificate-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

describe('loadTlsCredentials', () => {
    test('gives concurrent and later callers the credentials of the one ca.crt', async () => {
        const results = await Promise.all([1, 2, 3].map(() => loadTlsCredentials(directory)));
        const laterResult = await loadTlsCredentials(directory);
        expect(results).toEqual([laterResult, laterResult, laterResult]);
        expect(readFileSync(path.join(directory, 'ca.crt'), 'utf8')).toBe(laterResult.caCertificate);
    });

    test('issues a serverAuth certificate for the loopback names that lasts at most 825 days', async () => {
        const certificate = new X509Certificate((await loadTlsCredentials(directory)).serverCertificate);
        expect(certificate.subjectAltName).toBe('DNS:localhost, IP Address:127.0.0.1, IP Address:10.0.2.2');
        expect(certificate.keyUsage).toEqual([SERVER_AUTH_OID]);
        expect(Date.parse(certificate.validTo) - Date.parse(certificate.validFrom)).toBeLessThan(825 * 86_400_000);
    });

    test('marks only the issuer as a CA', async () => {
        const { caCertificate, serverCertificate } = await loadTlsCredentials(directory);
        expect([caCertificate, serverCertificate].map((pem) => new X509Certificate(pem).ca)).toEqual([true, false]);
    });

    test('replaces an expired certificate', async () => {
        const { cert } = await generate(undefined, {
            keyType: 'ec',
            algorithm: 'sha256',
            notBeforeDate: new Date('2020-01-01')
        });
        writeFileSync(path.join(directory, 'credentials.json'), JSON.stringify({ serverCertificate: cert }));
        const { serverCertificate } = await loadTlsCredentials(directory);
        expect(Date.parse(new X509Certificate(serverCertificate).validTo)).toBeGreaterThan(Date.now());
    });
});
