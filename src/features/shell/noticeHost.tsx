import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { NoticeToast } from '@/components/toast/noticeToast';
import { NOTICE_DURATION_MS } from '@/constants/notices';
import { selectIsLocked } from '@/redux/app/appLockSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { dismissNotice, type Notice } from '@/redux/notices/noticesSlice';
import type { RootState } from '@/redux/types';
import { useServices } from '@/services/servicesContext';

const TOAST_CONFIG = {
    notice: ({ props: { type, message }, isVisible, hide }: ToastConfigParams<Notice>) =>
        isVisible && <NoticeToast type={type} message={message} onDismiss={() => hide()} />
};

/** A notice waits while the user cannot see it, so that no result is missed. */
function selectVisibleNotice(state: RootState): Notice | undefined {
    return selectIsLocked(state) || state.app.status !== 'active' ? undefined : state.notices[0];
}

export function NoticeHost() {
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const { haptics } = useServices();
    const notice = useAppSelector(selectVisibleNotice);

    useEffect(() => {
        if (!notice) {
            Toast.hide();
            return;
        }
        let isVisible = true;
        haptics.trigger(notice.type);
        AccessibilityInfo.announceForAccessibility(notice.message);
        Toast.show({
            type: 'notice',
            props: notice,
            visibilityTime: NOTICE_DURATION_MS[notice.type],
            // Hiding a notice that is only waiting must not dismiss it.
            onHide: () => isVisible && dispatch(dismissNotice(notice.id))
        });
        return () => {
            isVisible = false;
        };
    }, [dispatch, haptics, notice]);

    return <Toast config={TOAST_CONFIG} type="notice" topOffset={insets.top + 8} />;
}
