import { randomUUID, X509Certificate } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { performance } from 'node:perf_hooks';

const DAY_MS = 86_400_000;
/** iOS rejects a server certificate that is valid for more than 825 days. */
const VALIDITY_DAYS = 820;
const ANDROID_EMULATOR_HOST_ALIAS = '10.0.2.2';
/** TLS verification uses the real clock, and tests may replace `Date`. */
const PROCESS_START_TIME = performance.timeOrigin;

/** Each value is PEM. */
interface TlsCredentials {
    caCertificate: string;
    serverCertificate: string;
    serverKey: string;
}

/** The CA's private key is discarded, so a device that trusts this CA trusts this one server certificate only. */
async function generateCredentials(): Promise<TlsCredentials> {
    // Loaded on demand: it takes longer to load than the rest of the server, and Jest cannot run import().
    const { generate }: typeof import('selfsigned') = createRequire(path.resolve('package.json'))('selfsigned');
    const commonOptions = {
        keyType: 'ec',
        algorithm: 'sha256',
        notBeforeDate: new Date(PROCESS_START_TIME - DAY_MS),
        notAfterDate: new Date(PROCESS_START_TIME + VALIDITY_DAYS * DAY_MS)
    } as const;
    const authority = await generate([{ name: 'commonName', value: 'Rubrica fake server CA' }], {
        ...commonOptions,
        extensions: [
            { name: 'basicConstraints', cA: true, critical: true },
            { name: 'keyUsage', keyCertSign: true, cRLSign: true, critical: true }
        ]
    });
    const server = await generate([{ name: 'commonName', value: 'localhost' }], {
        ...commonOptions,
        ca: { key: authority.private, cert: authority.cert },
        extensions: [
            { name: 'basicConstraints', cA: false, critical: true },
            { name: 'keyUsage', digitalSignature: true, critical: true },
            { name: 'extKeyUsage', serverAuth: true },
            {
                name: 'subjectAltName',
                altNames: [
                    { type: 2, value: 'localhost' },
                    { type: 7, ip: '127.0.0.1' },
                    { type: 7, ip: ANDROID_EMULATOR_HOST_ALIAS }
                ]
            }
        ]
    });
    return { caCertificate: `${authority.cert.trim()}\n`, serverCertificate: server.cert, serverKey: server.private };
}

function readCredentials(filePath: string): TlsCredentials {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

function expiresWithinOneDay({ serverCertificate }: TlsCredentials): boolean {
    return Date.parse(new X509Certificate(serverCertificate).validTo) < PROCESS_START_TIME + DAY_MS;
}

/** A hard link appears complete or not at all, and fails if another process created `filePath` first. */
function writeFileIfAbsent(filePath: string, content: string): boolean {
    const temporaryPath = `${filePath}.${randomUUID()}`;
    writeFileSync(temporaryPath, content, { mode: 0o600 });
    try {
        linkSync(temporaryPath, filePath);
        return true;
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') {
            throw error;
        }
        return false;
    } finally {
        rmSync(temporaryPath);
    }
}

/** Generates the credentials on first use and on expiry, and writes `ca.crt`, the file to install on a device. */
export async function loadTlsCredentials(directory = path.resolve('dev/.certificate')): Promise<TlsCredentials> {
    const credentialsPath = path.join(directory, 'credentials.json');
    if (existsSync(credentialsPath) && expiresWithinOneDay(readCredentials(credentialsPath))) {
        rmSync(credentialsPath, { force: true });
    }
    if (!existsSync(credentialsPath)) {
        const credentials = await generateCredentials();
        mkdirSync(directory, { recursive: true });
        if (writeFileIfAbsent(credentialsPath, JSON.stringify(credentials))) {
            writeFileSync(path.join(directory, 'ca.crt'), credentials.caCertificate);
        }
    }
    return readCredentials(credentialsPath);
}
