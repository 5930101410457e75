import { findTotpStep } from './totp';

/** The ASCII secret "12345678901234567890" of RFC 6238, appendix B. */
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

describe('findTotpStep', () => {
    test.each([
        [59, '94287082', 0x1],
        [1111111109, '07081804', 0x23523ec],
        [1111111111, '14050471', 0x23523ed],
        [1234567890, '89005924', 0x273ef07],
        [2000000000, '69279037', 0x3f940aa],
        [20000000000, '65353130', 0x27bc86aa]
    ])('accepts the last 6 digits of the RFC 6238 SHA-1 vector at %d s', (seconds, code, expectedStep) => {
        expect(findTotpStep(RFC_SECRET, code.slice(-6), seconds * 1000)).toBe(expectedStep);
    });

    test.each([
        [-60, null],
        [-30, 0x273ef07],
        [30, 0x273ef07],
        [60, null]
    ])('with %d s of drift returns %p', (driftSeconds, expectedStep) => {
        expect(findTotpStep(RFC_SECRET, '005924', (1234567890 + driftSeconds) * 1000)).toBe(expectedStep);
    });

    test('rejects a code without its leading zeros', () => {
        expect(findTotpStep(RFC_SECRET, '5924', 1234567890_000)).toBeNull();
    });
});
