import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REJECTION_CODES, type ApiError } from '@/api/apiError';
import { formatApiError } from '@/api/errorMessages';
import { MAX_CREDENTIAL_LENGTH } from '@/constants/limits';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { clearNotices, showNotice } from '@/redux/notices/noticesSlice';
import { signIn } from '@/redux/session/signIn';
import { removeInvisibleCharacters } from '@/util/text';
import { useRateLimit } from './useRateLimit';

export function useLoginForm() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const [usernameText, setUsernameText] = useState(useAppSelector((state) => state.settings.lastUsername));
    const [password, setPassword] = useState('');
    const [showsErrors, setShowsErrors] = useState(false);
    const [isSubmitting, runSubmit] = useExclusiveTask();
    const { countdownText, applyRateLimit } = useRateLimit();
    const username = removeInvisibleCharacters(usernameText).trim();

    function validateField(value: string, requiredMessage: string): string | undefined {
        if (value === '') {
            return requiredMessage;
        }
        return value.length > MAX_CREDENTIAL_LENGTH ? t('auth.inputTooLong') : undefined;
    }

    const fieldErrors = {
        username: validateField(username, t('auth.usernameRequired')),
        password: validateField(password, t('auth.passwordRequired'))
    };

    function handleError(error: ApiError) {
        const isBare401 = error.kind === 'rejected' && error.status === 401 && error.message === '';
        dispatch(showNotice('error', isBare401 ? t('auth.invalidCredentials') : formatApiError(t, error)));
        applyRateLimit(error);
        if (error.kind === 'rejected' && error.code === REJECTION_CODES.databaseNotFound) {
            navigation.navigate('Settings');
        }
    }

    async function sendCredentials() {
        dispatch(clearNotices());
        const { data, error } = await dispatch(signIn(username, password));
        if (error) {
            handleError(error);
        } else if (data.step === 'secondFactor') {
            setPassword('');
            navigation.navigate('SecondFactor', { username, wasTrustRejected: data.wasTrustRejected });
        }
    }

    function submitForm() {
        const isValid = !fieldErrors.username && !fieldErrors.password;
        setShowsErrors(!isValid);
        if (isValid && countdownText === undefined) {
            runSubmit(sendCredentials);
        }
    }

    return {
        usernameText,
        password,
        fieldErrors: showsErrors ? fieldErrors : undefined,
        isSubmitting,
        countdownText,
        setUsernameText,
        setPassword,
        submitForm
    };
}
