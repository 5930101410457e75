import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { ProgressBar } from '@/components/feedback/progressBar';
import { SheetContent } from '@/components/sheet/sheetContent';
import { AppText } from '@/components/text/appText';

interface BatchProgressProps {
    finishedCount: number;
    count: number;
    onStop: () => void;
}

export function BatchProgress({ finishedCount, count, onStop }: BatchProgressProps) {
    const { t } = useTranslation();
    const [isStopping, setIsStopping] = useState(false);

    function stopBatch() {
        setIsStopping(true);
        onStop();
    }

    return (
        <SheetContent
            title={t('batch.sending')}
            footer={<Button label={t('batch.stop')} variant="danger" isBusy={isStopping} onPress={stopBatch} />}
        >
            <AppText variant="amount">{t('batch.progress', { finishedCount, count })}</AppText>
            <ProgressBar label={t('batch.sending')} fraction={finishedCount / count} />
            <AppText variant="small" color="textSecondary">
                {t('batch.keepOpen')}
            </AppText>
        </SheetContent>
    );
}
