import { COMPANIES } from './server/fixtures';
import { createTotp } from './server/totp';
import { PERMISSIONS, type Company } from './server/wireTypes';

export interface TestLogin {
    username: string;
    password: string;
    description: string;
    name: string;
    permissions: readonly string[];
    companies: readonly Company[];
    /** Base32. Absent when the user has no second factor. */
    totpSecret?: string;
    pin?: string;
}

export const TEST_LOGINS = {
    approver: {
        username: 'approver',
        password: 'aurora-approver',
        description: 'All permissions, three companies, authenticator code',
        name: 'Treasury Manager',
        permissions: PERMISSIONS,
        companies: COMPANIES,
        totpSecret: 'OJ2WE4TJMNQS2ZTBNNSS243FOJ3GK4RB',
        pin: '0482'
    },
    manager: {
        username: 'manager',
        password: 'aurora-manager',
        description: 'All permissions, three companies, no second factor',
        name: 'Finance Manager',
        permissions: PERMISSIONS,
        companies: COMPANIES,
        pin: '0482'
    },
    viewer: {
        username: 'viewer',
        password: 'aurora-viewer',
        description: 'View only, one company',
        name: 'Finance Analyst',
        permissions: ['spb.view', 'pix.view', 'settlement.view'],
        companies: [COMPANIES[0]]
    },
    guest: {
        username: 'guest',
        password: 'aurora-guest',
        description: 'No modules',
        name: 'New Employee',
        permissions: [],
        companies: [COMPANIES[0]]
    }
} satisfies Record<string, TestLogin>;

const approverTotp = createTotp(TEST_LOGINS.approver.totpSecret, TEST_LOGINS.approver.username);

/** Returns the approver's code at `time`, in milliseconds since the Unix epoch. */
export function generateTotpCode(time = Date.now()): string {
    return approverTotp.generate({ timestamp: time });
}

/** Returns the `otpauth://` URI that enrolls the approver in an authenticator app. */
export function getTotpUri(): string {
    return approverTotp.toString();
}
