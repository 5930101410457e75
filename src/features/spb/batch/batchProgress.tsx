import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { ProgressBar } from '@/components/feedback/progressBar';
import { SheetContent } from '@/components/sheet/sheetContent';
import { AppText } from '@/components/text/appText';
import { useHasElapsed } from '@/hooks/useHasElapsed';

/** Stop takes the place of Confirm, so the second tap of a double tap would land on it. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface BatchProgressHandle {
    setFinishedCount: (finishedCount: number) => void;
}

interface BatchProgressProps {
    /** Progress arrives through the ref, so that it does not re-render the whole sheet. */
    ref: Ref<BatchProgressHandle>;
    count: number;
    onStop: () => void;
}

export function BatchProgress({ ref, count, onStop }: BatchProgressProps) {
    const { t } = useTranslation();
    const canStop = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
    const [isStopping, setIsStopping] = useState(false);
    const [finishedCount, setFinishedCount] = useState(0);
    useImperativeHandle(ref, () => ({ setFinishedCount }), []);

    function stopBatch() {
        setIsStopping(true);
        onStop();
    }

    return (
        <SheetContent
            title={t('batch.sending')}
            footer={
                <Button
                    label={t('batch.stop')}
                    variant="danger"
                    isDisabled={!canStop}
                    isBusy={isStopping}
                    onPress={stopBatch}
                />
            }
        >
            <AppText variant="amount">{t('batch.progress', { finishedCount, count })}</AppText>
            <ProgressBar label={t('batch.sending')} fraction={finishedCount / count} />
            <AppText variant="small" color="textSecondary">
                {t('batch.keepOpen')}
            </AppText>
        </SheetContent>
    );
}
