import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { SpbTransfer } from '@/api/schemas';
import { MAX_BATCH_SIZE } from '@/constants/limits';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { showNotice } from '@/redux/notices/noticesSlice';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import { clearSession, setSelectedCompany } from '@/redux/session/sessionSlice';
import type { AppThunk, RootState } from '@/redux/types';

/** The transfers as the user saw them when selecting, or null outside selection mode. */
type Selection = SpbTransfer[] | null;

/** In the store so that each card subscribes to its own checkbox, and a toggle re-renders no other card. */
const selectionSlice = createSlice({
    name: 'selection',
    initialState: (): Selection => null,
    reducers: {
        setSelection: (_selection, { payload }: PayloadAction<Selection>) => payload
    },
    extraReducers: (builder) => {
        builder.addMatcher(isAnyOf(clearSession, setSelectedCompany), () => null);
    }
});

export const selectionReducer = selectionSlice.reducer;
export const { setSelection } = selectionSlice.actions;

export function toggleSelection(transfer: SpbTransfer): AppThunk {
    return (dispatch, getState, { i18n }) => {
        const selection = getState().selection ?? [];
        const otherTransfers = selection.filter(({ id }) => id !== transfer.id);
        if (otherTransfers.length < selection.length) {
            dispatch(setSelection(otherTransfers));
        } else if (selection.length < MAX_BATCH_SIZE) {
            dispatch(setSelection([...selection, transfer]));
        } else {
            dispatch(showNotice('warning', i18n.t('batch.limitReached', { count: MAX_BATCH_SIZE })));
        }
    };
}

/** The first `maxCount` of `transfers` that can be approved now. */
export function selectApprovableTransfers(state: RootState, transfers: SpbTransfer[], maxCount: number): SpbTransfer[] {
    const approvableTransfers = [];
    for (const transfer of transfers) {
        if (approvableTransfers.length === maxCount) {
            break;
        }
        if (transfer.status === 'pending' && selectActionAvailability(state, transfer) === 'available') {
            approvableTransfers.push(selectLatestRecord(state, transfer));
        }
    }
    return approvableTransfers;
}

/** Undefined outside selection mode. */
export function selectCheckboxState(state: RootState, transfer: SpbTransfer) {
    if (!state.selection) {
        return undefined;
    }
    if (state.selection.some(({ id }) => id === transfer.id)) {
        return 'checked';
    }
    return selectActionAvailability(state, transfer) === 'available' ? 'unchecked' : 'disabled';
}
