import { TOTP } from 'otpauth';

/** RFC 6238 with the parameters that authenticator apps assume: SHA-1, 6 digits, 30-second steps. */
export function createTotp(base32Secret: string, label?: string): TOTP {
    return new TOTP({ issuer: 'Rubrica fake server', label, secret: base32Secret });
}

/** Returns the time step of `code`, or null unless it is within one step of `time`. */
export function findTotpStep(base32Secret: string, code: string, time: number): number | null {
    const totp = createTotp(base32Secret);
    const stepOffset = /^\d{6}$/.test(code) ? totp.validate({ token: code, timestamp: time, window: 1 }) : null;
    return stepOffset === null ? null : totp.counter({ timestamp: time }) + stepOffset;
}
