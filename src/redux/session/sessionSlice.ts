import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Company } from '@/api/schemas';
import type { Permission } from '@/constants/permissions';
import type { RootState } from '@/redux/types';
import type { ActiveSession } from './sessionStorage';

const sessionSlice = createSlice({
    name: 'session',
    initialState: (): ActiveSession | null => null,
    reducers: {
        setSession: (_state, { payload }: PayloadAction<{ session: ActiveSession; isRestored: boolean }>) =>
            payload.session,
        setSelectedCompany: (session, { payload: selectedCompanyId }: PayloadAction<string>) =>
            session && { ...session, selectedCompanyId },
        /** Every slice that holds a user's data resets on this action. */
        clearSession: () => null
    }
});

export const sessionReducer = sessionSlice.reducer;
export const { setSession, setSelectedCompany, clearSession } = sessionSlice.actions;

export const selectSession = (state: RootState) => state.session;

/** Empty without a session, and for a user with no companies. */
export const selectCompanyId = (state: RootState) => state.session?.selectedCompanyId ?? '';

export function selectCompany(state: RootState, companyId: string): Company | undefined {
    return state.session?.companies.find(({ id }) => id === companyId);
}

/** Every permission but `tokens.manage` also needs a company to apply to. */
export function selectHasPermission({ session }: RootState, permission: Permission): boolean {
    if (!session?.permissions.includes(permission)) {
        return false;
    }
    return permission === 'tokens.manage' || session.companies.length > 0;
}
