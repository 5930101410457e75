import type { Context } from 'hono';
import * as v from 'valibot';

import { RejectionError } from '../rejections';
import { getDatabaseRecords, isCredentialValid, type ServerState } from '../state';
import type { FinancialRecord, Permission } from '../wireTypes';

export interface RouteEnvironment {
    Bindings: { state: ServerState; body: unknown };
}

export type RouteContext = Context<RouteEnvironment>;

export function parseInput<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
    const result = v.safeParse(schema, input);
    if (!result.success) {
        throw new RejectionError('INVALID_REQUEST');
    }
    return result.output;
}

/** Resolves the bearer token to its user, device and database, and checks `permission`. */
export function authorizeUser(context: RouteContext, permission?: Permission) {
    const { state } = context.env;
    const time = state.getTime();
    const authorization = context.req.header('Authorization');
    for (const user of state.users) {
        const device = user.devices.find(
            ({ session }) => isCredentialValid(session, time) && authorization === `Bearer ${session.secret}`
        );
        if (device?.databaseId !== undefined) {
            device.token.lastUsedAt = new Date(time).toISOString();
            if (permission && !user.permissions.includes(permission)) {
                throw new RejectionError('FORBIDDEN');
            }
            return { user, device, databaseId: device.databaseId };
        }
    }
    throw new RejectionError('SESSION_EXPIRED');
}

/** Also checks that the user belongs to the company in `X-Company-Id`. */
export function authorizeCompany(context: RouteContext, permission: Permission) {
    const { user, databaseId } = authorizeUser(context, permission);
    const company = user.companies.find(({ id }) => id === context.req.header('X-Company-Id'));
    if (!company) {
        throw new RejectionError('FORBIDDEN');
    }
    return { user, databaseId, companyId: company.id, records: getDatabaseRecords(context.env.state, databaseId) };
}

export type CompanyScope = ReturnType<typeof authorizeCompany>;

export function requireRecord<Item extends FinancialRecord>(scope: CompanyScope, items: Item[], id: string): Item {
    const record = items.find((item) => item.id === id && item.companyId === scope.companyId);
    if (!record) {
        throw new RejectionError('NOT_FOUND');
    }
    return record;
}
