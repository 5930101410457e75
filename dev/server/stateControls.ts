import type { TestLogin } from '../testLogins';
import { DATABASES } from './fixtures';
import { addDevice, findUser, getDatabaseRecords, type ServerState, type User } from './state';
import type { Database, PixResult, Token } from './wireTypes';

/** What an administrator, another user or the bank could do to the server's data. */
export function createStateControls(getState: () => ServerState) {
    function requireUser(username: string): User {
        const user = findUser(getState(), username);
        if (!user) {
            throw new Error(`username must be one of TEST_LOGINS, received "${username}"`);
        }
        return user;
    }

    const getAllDevices = () => getState().users.flatMap((user) => user.devices);

    return {
        /** Returns the live arrays: the next request sees any change to them. */
        getRecords: (databaseId = DATABASES[0].id) => getDatabaseRecords(getState(), databaseId),
        setDatabases(databases: readonly Database[]): void {
            getState().databases = databases;
        },
        /** Also applies to the user's open sessions. */
        updateUser(username: string, changes: Partial<Omit<TestLogin, 'username'>>): void {
            Object.assign(requireUser(username), changes);
        },
        addToken: (username: string, overrides?: Partial<Token>): Token =>
            addDevice(requireUser(username), getState().getTime(), overrides).token,
        /** Returns the stored tokens. `GET /tokens` additionally marks the caller's own as `current`. */
        getTokens: (username: string): Token[] => requireUser(username).devices.map(({ token }) => token),
        /** Sets the bank's result for the next applied pay or sync. Later ones are `paid` again. */
        setNextPixResult(result: PixResult): void {
            getState().nextPixResult = result;
        },
        expireSessions(): void {
            getAllDevices().forEach((device) => (device.session = undefined));
        },
        revokeDeviceTrust(): void {
            getAllDevices().forEach((device) => (device.trust = undefined));
        },
        unlockPin(): void {
            getState().users.forEach((user) => (user.failedPinCount = 0));
        }
    };
}
