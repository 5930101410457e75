import { Hono } from 'hono';

import { RejectionError } from '../rejections';
import { actionRoutes } from './actionRoutes';
import type { RouteEnvironment } from './context';
import { listRoutes } from './listRoutes';
import { loginRoutes } from './loginRoutes';
import { tokenRoutes } from './tokenRoutes';

/** Stateless: each backend passes its own state as the bindings of `app.fetch`. */
export const app = new Hono<RouteEnvironment>()
    .route('/', loginRoutes)
    .route('/', listRoutes)
    .route('/', actionRoutes)
    .route('/', tokenRoutes)
    .onError((error, context) => {
        if (error instanceof RejectionError) {
            return error.toResponse(context.req.header('Accept-Language'));
        }
        console.error(error);
        return context.text('Internal Server Error', 500);
    });
