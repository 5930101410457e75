import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/button/button';
import { ScreenFooter } from '@/components/layout/screen';
import type { RecordDetail } from '@/features/common/detail/useRecordDetail';
import { useActionAvailability } from '@/hooks/useActionAvailability';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { checkActionStatus } from '@/redux/financialActions/statusCheck';
import { useAppDispatch } from '@/redux/hooks';

/** The button that opens a record's confirmation, "Check status" while an outcome is unknown, or nothing. */
export function RecordActionFooter({ detail, ...buttonProps }: ButtonProps & { detail: RecordDetail }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isChecking, runCheck] = useExclusiveTask();
    const availability = useActionAvailability(detail.record);

    function checkStatus() {
        // The detail leaves its offline state only through its own read.
        return Promise.all([
            dispatch(checkActionStatus(detail.record)),
            detail.status.isOffline && detail.status.refetch()
        ]);
    }

    if (availability === 'none') {
        return null;
    }
    return (
        <ScreenFooter>
            {availability === 'withheld' ? (
                <Button
                    label={t('actions.checkStatus')}
                    icon="refresh"
                    isBusy={isChecking}
                    onPress={() => runCheck(checkStatus)}
                />
            ) : (
                <Button {...buttonProps} isDisabled={detail.status.isOffline} isBusy={availability === 'sending'} />
            )}
        </ScreenFooter>
    );
}
