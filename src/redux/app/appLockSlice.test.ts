import { APP_LOCK_TIMEOUT_MS } from '@/constants/limits';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { signInStore, startStore } from '../../../tests/support/startStore';
import { selectIsLocked } from './appLockSlice';
import { setAppStatus } from './appSlice';

test.each([
    { hasBiometrics: true, elapsedMs: APP_LOCK_TIMEOUT_MS - 1, isLocked: false },
    { hasBiometrics: true, elapsedMs: APP_LOCK_TIMEOUT_MS, isLocked: true },
    { hasBiometrics: true, elapsedMs: -1, isLocked: true },
    { hasBiometrics: false, elapsedMs: APP_LOCK_TIMEOUT_MS, isLocked: false }
])('a return from the background gives %j', async ({ hasBiometrics, elapsedMs, isLocked }) => {
    const { dispatch, getState } = await startStore({ hasBiometrics });

    dispatch(setAppStatus({ status: 'background', time: 0 }));
    dispatch(setAppStatus({ status: 'inactive', time: elapsedMs }));
    dispatch(setAppStatus({ status: 'active', time: elapsedMs }));

    expect(selectIsLocked(getState())).toBe(isLocked);
});

test('locks a session that started in the background', async () => {
    const { dispatch, getState } = await startStore({ stage: 'signedOut', hasBiometrics: true });
    dispatch(setAppStatus({ status: 'background', time: 0 }));
    await signInStore(dispatch, TEST_LOGINS.manager);

    dispatch(setAppStatus({ status: 'active', time: APP_LOCK_TIMEOUT_MS }));

    expect(selectIsLocked(getState())).toBe(true);
});
