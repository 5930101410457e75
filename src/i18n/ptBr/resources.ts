import type { en } from '@/i18n/en/resources';
import { actions } from './actions';
import { appLock } from './appLock';
import { auth } from './auth';
import { batch } from './batch';
import { common } from './common';
import { dateFormats } from './dateFormats';
import { errors } from './errors';
import { lists } from './lists';
import { menu } from './menu';
import { pix } from './pix';
import { recovery } from './recovery';
import { settings } from './settings';
import { settlements } from './settlements';
import { spb } from './spb';
import { statuses } from './statuses';
import { tokens } from './tokens';

export const ptBr: typeof en = {
    actions,
    appLock,
    auth,
    batch,
    common,
    dateFormats,
    errors,
    lists,
    menu,
    pix,
    recovery,
    settings,
    settlements,
    spb,
    statuses,
    tokens
};
