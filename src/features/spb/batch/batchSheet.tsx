import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpbTransfer } from '@/api/schemas';
import { SheetFrame } from '@/components/sheet/sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { promptBiometrics } from '@/redux/app/biometricPrompt';
import { approveBatch, type BatchResult } from '@/redux/batch/batchApproval';
import { setSelection } from '@/redux/batch/selectionSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { showNotice } from '@/redux/notices/noticesSlice';
import { BatchProgress, type BatchProgressHandle } from './batchProgress';
import { BatchResults } from './batchResults';
import { BatchReview } from './batchReview';

type BatchStep = { name: 'review' } | { name: 'progress'; count: number } | { name: 'results'; results: BatchResult[] };

/** Takes the selected transfers through review, sending and results in one sheet. */
export function BatchSheet({ controller, companyId }: { controller: SheetController; companyId: string }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasBiometrics = useAppSelector((state) => state.session?.hasBiometrics);
    const [selection] = useState(useAppSelector((state) => state.selection) ?? []);
    const [step, setStep] = useState<BatchStep>({ name: 'review' });
    const [isBusy, runBatch] = useExclusiveTask();
    const progressRef = useRef<BatchProgressHandle>(null);
    const abortControllerRef = useRef<AbortController>(null);

    // A batch never runs on without its Stop button.
    useEffect(() => () => abortControllerRef.current?.abort(), []);

    async function approveTransfers(transfers: SpbTransfer[]) {
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        const count = transfers.length;
        const result = hasBiometrics ? await dispatch(promptBiometrics(t('batch.confirmTitle', { count }))) : 'success';
        // `unavailable` does not pass either: iOS reports it after too many failed attempts.
        if (result !== 'success') {
            dispatch(showNotice('warning', t(`batch.biometrics.${result}`)));
            return;
        }
        const onProgress = (finishedCount: number) => progressRef.current?.setFinishedCount(finishedCount);
        setStep({ name: 'progress', count });
        dispatch(setSelection(null));
        setStep({ name: 'results', results: await dispatch(approveBatch(transfers, { signal, onProgress })) });
    }

    return (
        <SheetFrame controller={controller} label={t('batch.title')} isBusy={isBusy}>
            {step.name === 'review' && (
                <BatchReview
                    companyId={companyId}
                    selection={selection}
                    isBusy={isBusy}
                    onConfirm={(transfers) => runBatch(() => approveTransfers(transfers))}
                    onBack={controller.close}
                />
            )}
            {step.name === 'progress' && (
                <BatchProgress
                    ref={progressRef}
                    count={step.count}
                    onStop={() => abortControllerRef.current?.abort()}
                />
            )}
            {step.name === 'results' && (
                <BatchResults companyId={companyId} results={step.results} onDone={controller.close} />
            )}
        </SheetFrame>
    );
}
