import * as v from 'valibot';

import { sendRequest } from './httpClient';
import type { Connection } from './request';
import type { LoginBody, SecondFactorBody, TokenDeletionBody } from './requestSchemas';
import { databaseSchema, loginResponseSchema, secondFactorResponseSchema, tokenSchema } from './schemas';

const DATABASES_PATH = 'databases';

/** An empty body parses as null. A web page does not pass. */
const noContentSchema = v.nullable(v.object({}));

export function listDatabases(connection: Connection) {
    return sendRequest(connection, { method: 'GET', pathSegments: [DATABASES_PATH] }, v.array(databaseSchema));
}

/** Turns the URL of a database lookup, such as a redirect's target, back into an API address. */
export function removeDatabasesPath(url: string): string {
    return url.replace(new RegExp(`/${DATABASES_PATH}/?$`), '');
}

export function submitLogin(connection: Connection, body: LoginBody) {
    return sendRequest(connection, { method: 'POST', pathSegments: ['login'], body }, loginResponseSchema);
}

export function submitSecondFactor(connection: Connection, body: SecondFactorBody) {
    return sendRequest(
        connection,
        { method: 'POST', pathSegments: ['login', '2fa'], body },
        secondFactorResponseSchema
    );
}

export function submitLogout(connection: Connection) {
    return sendRequest(connection, { method: 'POST', pathSegments: ['logout'] }, noContentSchema);
}

export function listTokens(connection: Connection) {
    return sendRequest(connection, { method: 'GET', pathSegments: ['tokens'] }, v.array(tokenSchema));
}

/** `password` is omitted after a biometric confirmation. */
export function deleteToken(connection: Connection, tokenId: string, password?: string) {
    const body: TokenDeletionBody | undefined = password === undefined ? undefined : { password };
    return sendRequest(connection, { method: 'DELETE', pathSegments: ['tokens', tokenId], body }, noContentSchema);
}
