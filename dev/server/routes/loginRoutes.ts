import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import * as v from 'valibot';

import { RejectionError } from '../rejections';
import {
    addDevice,
    findUser,
    isCredentialValid,
    removeDevice,
    type Device,
    type ServerState,
    type User
} from '../state';
import { findTotpStep } from '../totp';
import { authorizeUser, parseInput, type RouteEnvironment } from './context';

export const SESSION_LIFETIME_MS = 8 * 3_600_000;
export const DEVICE_TRUST_LIFETIME_MS = 30 * 86_400_000;
export const CHALLENGE_LIFETIME_MS = 300_000;
const MAX_ATTEMPTS_PER_CHALLENGE = 5;
const MAX_FAILED_LOGINS_PER_WINDOW = 10;
const RATE_LIMIT_WINDOW_MS = 60_000;

const loginSchema = v.object({
    username: v.string(),
    password: v.string(),
    databaseId: v.string(),
    deviceName: v.string(),
    deviceToken: v.optional(v.string())
});

const secondFactorSchema = v.object({ challengeId: v.string(), code: v.string(), remember: v.boolean() });

function getRecentFailureTimes(state: ServerState, username: string): number[] {
    const windowStartTime = state.getTime() - RATE_LIMIT_WINDOW_MS;
    return (state.failedLoginTimesByUsername.get(username) ?? []).filter((time) => time > windowStartTime);
}

function recordFailedLogin(state: ServerState, username: string): void {
    state.failedLoginTimesByUsername.set(username, [...getRecentFailureTimes(state, username), state.getTime()]);
}

function enforceRateLimit(state: ServerState, username: string): void {
    const failureTimes = getRecentFailureTimes(state, username);
    if (failureTimes.length >= MAX_FAILED_LOGINS_PER_WINDOW) {
        const retryAfterMs = Math.min(...failureTimes) + RATE_LIMIT_WINDOW_MS - state.getTime();
        throw new RejectionError('RATE_LIMITED', { retryAfterMs });
    }
}

/** Reuses a device of the same name whose credentials have all lapsed, so that one device keeps one token. */
function registerDevice(user: User, databaseId: string, label: string, time: number): Device {
    const lapsedDevice = user.devices.find(
        (device) =>
            device.databaseId === databaseId &&
            device.token.label === label &&
            !isCredentialValid(device.session, time) &&
            !isCredentialValid(device.trust, time)
    );
    return lapsedDevice ?? Object.assign(addDevice(user, time, { label }), { databaseId });
}

function startSession(user: User, device: Device, time: number) {
    device.session = { secret: `access-${randomUUID()}`, expiryTime: time + SESSION_LIFETIME_MS };
    device.token.lastUsedAt = new Date(time).toISOString();
    return {
        accessToken: device.session.secret,
        userId: `user-${user.username}`,
        login: user.username,
        name: user.name,
        companies: user.companies,
        selectedCompanyId: user.companies[0]?.id ?? '',
        permissions: user.permissions,
        expiresAt: new Date(device.session.expiryTime).toISOString()
    };
}

function trustDevice(device: Device, time: number) {
    device.trust = { secret: `device-${randomUUID()}`, expiryTime: time + DEVICE_TRUST_LIFETIME_MS };
    return { deviceToken: device.trust.secret, expiresAt: new Date(device.trust.expiryTime).toISOString() };
}

export const loginRoutes = new Hono<RouteEnvironment>();

loginRoutes.get('/databases', (context) => context.json(context.env.state.databases));

loginRoutes.post('/login', (context) => {
    const { state, body } = context.env;
    const { username, password, databaseId, deviceName, deviceToken } = parseInput(loginSchema, body);
    const time = state.getTime();
    if (!state.databases.some(({ id }) => id === databaseId)) {
        throw new RejectionError('DATABASE_NOT_FOUND');
    }
    enforceRateLimit(state, username);
    const user = findUser(state, username);
    if (user?.password !== password) {
        recordFailedLogin(state, username);
        throw new RejectionError('INVALID_CREDENTIALS');
    }
    const trustedDevice = user.devices.find(
        (device) =>
            device.databaseId === databaseId &&
            isCredentialValid(device.trust, time) &&
            device.trust.secret === deviceToken
    );
    if (user.totpSecret && !trustedDevice) {
        const challengeId = `challenge-${randomUUID()}`;
        const expiryTime = time + CHALLENGE_LIFETIME_MS;
        state.challenges.set(challengeId, { user, databaseId, deviceName, expiryTime, failedAttemptCount: 0 });
        return context.json({ twoFactorRequired: true, challengeId });
    }
    const device = trustedDevice ?? registerDevice(user, databaseId, deviceName, time);
    return context.json({ session: startSession(user, device, time) });
});

loginRoutes.post('/login/2fa', (context) => {
    const { state, body } = context.env;
    const { challengeId, code, remember } = parseInput(secondFactorSchema, body);
    const time = state.getTime();
    const challenge = state.challenges.get(challengeId);
    if (
        !challenge?.user.totpSecret ||
        time >= challenge.expiryTime ||
        challenge.failedAttemptCount >= MAX_ATTEMPTS_PER_CHALLENGE
    ) {
        throw new RejectionError('CHALLENGE_EXPIRED');
    }
    const { user, databaseId, deviceName } = challenge;
    enforceRateLimit(state, user.username);
    const step = findTotpStep(challenge.user.totpSecret, code, time);
    if (step === null || user.usedTotpSteps.has(step)) {
        challenge.failedAttemptCount += 1;
        recordFailedLogin(state, user.username);
        throw new RejectionError(step === null ? 'INVALID_CODE' : 'CODE_ALREADY_USED');
    }
    user.usedTotpSteps.add(step);
    state.challenges.delete(challengeId);
    const device = registerDevice(user, databaseId, deviceName, time);
    return context.json({
        session: startSession(user, device, time),
        deviceTrust: remember ? trustDevice(device, time) : undefined
    });
});

loginRoutes.post('/logout', (context) => {
    const { user, device } = authorizeUser(context);
    device.session = undefined;
    if (!isCredentialValid(device.trust, context.env.state.getTime())) {
        removeDevice(user, device);
    }
    return context.body(null, 204);
});
