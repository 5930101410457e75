import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/apiError';
import { DEFAULT_RETRY_AFTER_SECONDS } from '@/constants/limits';
import { useCountdown } from '@/hooks/useCountdown';
import { useServices } from '@/services/servicesContext';

/** Counts down after a 429. `countdownText` is undefined while requests are allowed. */
export function useRateLimit() {
    const { t } = useTranslation();
    const { clock } = useServices();
    const [endTime, setEndTime] = useState<number>();
    const seconds = useCountdown(endTime);

    /** Starts the countdown if `error` is a 429, and returns whether it was. */
    function applyRateLimit(error: ApiError): boolean {
        if (!('status' in error) || error.status !== 429) {
            return false;
        }
        setEndTime(clock.getTime() + (error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000);
        return true;
    }

    const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return { countdownText: seconds > 0 ? t('auth.retryIn', { time }) : undefined, applyRateLimit };
}
