import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';

import type { PlatformServices } from '@/services/platformServices';
import type { createRootReducer } from './rootReducer';
import type { Account } from './session/sessionStorage';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

interface PendingChallenge extends Account {
    challengeId: string;
}

export interface ThunkContext {
    services: PlatformServices;
    i18n: i18n;
    /** In memory only, so that no secret reaches an action or the state. */
    secrets: { credentials: { accessToken: string } | null; challenge: PendingChallenge | null };
    /** Orders reads and responses without relying on the phone's clock. */
    getNextSequence: () => number;
    waitForOfflineCache: () => Promise<unknown>;
    flushOfflineCache: () => Promise<unknown>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
