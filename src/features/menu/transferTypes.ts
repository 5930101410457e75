import { createSelector } from '@reduxjs/toolkit';

import { ACTION_PERMISSIONS } from '@/constants/permissions';
import { selectHasPermission } from '@/redux/session/sessionSlice';
import type { RootState } from '@/redux/types';

/** The modules that totals and counts include: those that the user may view. */
export const selectTransferTypes = createSelector(
    (state: RootState) => selectHasPermission(state, 'spb.view'),
    (state: RootState) => selectHasPermission(state, 'pix.view'),
    (canViewSpb, canViewPix) => (['spb', 'pix'] as const).filter((type) => (type === 'spb' ? canViewSpb : canViewPix))
);

export function selectCanActOnAllTransfers(state: RootState): boolean {
    return selectTransferTypes(state).every((type) => selectHasPermission(state, ACTION_PERMISSIONS[type]));
}
