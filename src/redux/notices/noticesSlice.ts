import { createSlice, isAnyOf, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { NoticeType } from '@/constants/notices';
import { clearSession, setSession } from '@/redux/session/sessionSlice';

export interface Notice {
    id: string;
    type: NoticeType;
    message: string;
    /** Set on the result of a financial action. Only a newer result for the same record replaces such a notice. */
    recordKey?: string;
}

/** A queue whose first notice is the visible one. */
const noticesSlice = createSlice({
    name: 'notices',
    initialState: (): Notice[] => [],
    reducers: {
        showNotice: {
            prepare: (type: NoticeType, message: string, recordKey?: string) => ({
                payload: { id: nanoid(), type, message, recordKey }
            }),
            reducer: (queue, { payload: notice }: PayloadAction<Notice>) => [
                ...queue.filter(({ recordKey }) => recordKey !== undefined && recordKey !== notice.recordKey),
                notice
            ]
        },
        clearNotices: () => [],
        dismissNotice: (queue, { payload: noticeId }: PayloadAction<string>) =>
            queue.filter(({ id }) => id !== noticeId)
    },
    extraReducers: (builder) => {
        builder.addMatcher(isAnyOf(setSession, clearSession), () => []);
    }
});

export const noticesReducer = noticesSlice.reducer;
export const { showNotice, clearNotices, dismissNotice } = noticesSlice.actions;
