import type { Permission } from '@/constants/permissions';
import { useAppSelector } from '@/redux/hooks';
import { selectHasPermission } from '@/redux/session/sessionSlice';

export function usePermission(permission: Permission): boolean {
    return useAppSelector((state) => selectHasPermission(state, permission));
}
