import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REJECTION_CODES, type ApiError, type Rejection } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { MAX_CLOCK_SKEW_MS, MAX_CODE_ATTEMPTS, VERIFICATION_CODE_LENGTH } from '@/constants/limits';
import type { NoticeType } from '@/constants/notices';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useAppDispatch } from '@/redux/hooks';
import { showNotice } from '@/redux/notices/noticesSlice';
import { cancelSecondFactor, verifySecondFactor } from '@/redux/session/signIn';
import { useServices } from '@/services/servicesContext';
import type { CodeHint } from './codeHintCallout';
import { useRateLimit } from './useRateLimit';
import { applyCodeInput, parsePastedCode } from './verificationCode';

/** A correct clock has `serverTime` between `sentAt` and `receivedAt`, so a slow response does not count as skew. */
function getClockSkewHint(sentAt: number, receivedAt: number, serverTime = sentAt): CodeHint | undefined {
    const skewMs = Math.min(Math.max(serverTime, sentAt), receivedAt) - serverTime;
    return Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? { kind: 'clockSkew', skewMs } : undefined;
}

/** Submits each complete code once, counts the server's rejections, and returns to Login when the challenge is over. */
export function useCodeVerification(shouldRemember: boolean, onCodeRejected: () => void) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const { clipboard, clock } = useServices();
    const [code, setCode] = useState('');
    // Fast typing and autofill can deliver several changes before React renders the first.
    const latestCodeRef = useRef('');
    const [hint, setHint] = useState<CodeHint>();
    const [attemptsRemaining, setAttemptsRemaining] = useState(MAX_CODE_ATTEMPTS);
    const [isVerifying, runVerification] = useExclusiveTask();
    const { countdownText, applyRateLimit } = useRateLimit();

    useEffect(
        () => navigation.addListener('beforeRemove', () => dispatch(cancelSecondFactor())),
        [dispatch, navigation]
    );

    function updateCode(nextCode: string) {
        latestCodeRef.current = nextCode;
        setCode(nextCode);
    }

    function returnToLogin(type: NoticeType, reason: string) {
        dispatch(showNotice(type, reason));
        navigation.popTo('Login');
    }

    function handleRejectedCode({ code: errorCode, message, serverTime }: Rejection, sentAt: number) {
        updateCode('');
        setAttemptsRemaining(attemptsRemaining - 1);
        if (attemptsRemaining === 1) {
            returnToLogin('error', t('auth.code.tooManyAttempts'));
            return;
        }
        dispatch(showNotice('error', message || t('auth.code.incorrect')));
        onCodeRejected();
        const isReused = errorCode === REJECTION_CODES.codeAlreadyUsed;
        setHint(isReused ? { kind: 'alreadyUsed' } : getClockSkewHint(sentAt, clock.getTime(), serverTime));
    }

    function handleError(error: ApiError, sentAt: number) {
        if (error.kind === 'rejected' && error.code === REJECTION_CODES.challengeExpired) {
            returnToLogin('warning', t('auth.code.challengeExpired'));
        } else if (error.kind === 'rejected' && error.status === 401) {
            handleRejectedCode(error, sentAt);
        } else if (applyRateLimit(error)) {
            updateCode('');
        } else {
            dispatch(showNotice('error', formatApiError(t, error)));
            setHint({ kind: 'notChecked' });
        }
    }

    function submitCode(completeCode: string) {
        runVerification(async () => {
            setHint(undefined);
            const sentAt = clock.getTime();
            const { error } = await dispatch(verifySecondFactor(completeCode, shouldRemember));
            if (error) {
                handleError(error, sentAt);
            }
        });
    }

    /** `nextCode` is null for pasted text that is not a code. */
    function changeCode(nextCode: string | null) {
        if (isVerifying || countdownText !== undefined) {
            return;
        }
        if (nextCode === null) {
            setHint({ kind: 'notACode' });
            return;
        }
        updateCode(nextCode);
        setHint(hint?.kind === 'clockSkew' ? hint : undefined);
        if (nextCode.length === VERIFICATION_CODE_LENGTH) {
            submitCode(nextCode);
        }
    }

    const rateLimitHint: CodeHint | undefined =
        countdownText === undefined ? undefined : { kind: 'rateLimited', countdownText };
    return {
        code,
        hint: rateLimitHint ?? hint,
        attemptsRemaining,
        isVerifying,
        changeText: (text: string) => changeCode(applyCodeInput(latestCodeRef.current, text)),
        pasteCode: async () => changeCode(parsePastedCode(await clipboard.getText().catch(() => ''))),
        resubmitCode: () => submitCode(code)
    };
}
