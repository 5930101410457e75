import { Hono } from 'hono';
import * as v from 'valibot';

import { RejectionError } from '../rejections';
import { removeDevice } from '../state';
import { authorizeUser, parseInput, type RouteEnvironment } from './context';

const deletionSchema = v.optional(v.object({ password: v.string() }));

export const tokenRoutes = new Hono<RouteEnvironment>();

tokenRoutes.get('/tokens', (context) => {
    const { user, device } = authorizeUser(context, 'tokens.manage');
    return context.json(
        user.devices.map(({ token }) => (token === device.token ? { ...token, current: true } : token))
    );
});

tokenRoutes.delete('/tokens/:id', (context) => {
    const { user } = authorizeUser(context, 'tokens.manage');
    const body = parseInput(deletionSchema, context.env.body);
    if (body && body.password !== user.password) {
        throw new RejectionError('INVALID_PASSWORD');
    }
    const device = user.devices.find(({ token }) => token.id === context.req.param('id'));
    if (!device) {
        throw new RejectionError('NOT_FOUND');
    }
    removeDevice(user, device);
    return context.body(null, 204);
});
