import { useTranslation } from 'react-i18next';

import type { PixTransfer } from '@/api/schemas';
import { Button } from '@/components/button/button';
import { ScreenFooter } from '@/components/layout/screen';
import { AppText } from '@/components/text/appText';
import type { RecordDetail } from '@/features/common/detail/useRecordDetail';
import { useCountdown } from '@/hooks/useCountdown';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { isCooldownActive, selectPixSync } from '@/redux/pix/pixSyncSlice';
import { syncPixTransfer } from '@/redux/pix/syncPixTransfer';
import { roundDuration } from '@/util/duration';

export function SyncFooter({ detail: { record: transfer, status } }: { detail: RecordDetail<PixTransfer> }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const sync = useAppSelector((state) => selectPixSync(state, transfer));
    const remainingMs = useCountdown(sync?.cooldownEndTime) * 1000;
    const hasCooldown = !!sync && isCooldownActive(sync, remainingMs);
    const isSending = sync?.phase === 'sending';
    const { unit, count } = roundDuration(remainingMs);

    return (
        <ScreenFooter>
            {hasCooldown && !isSending && (
                <AppText role="timer" variant="small" color="textSecondary" align="center">
                    {t('pix.sync.cooldown', { duration: t(`common.durations.${unit}`, { count }) })}
                </AppText>
            )}
            <Button
                label={t('pix.sync.label')}
                icon="refresh"
                isBusy={isSending}
                isDisabled={hasCooldown || status.isOffline}
                onPress={() => void dispatch(syncPixTransfer(transfer))}
            />
        </ScreenFooter>
    );
}
