import { useTranslation } from 'react-i18next';

import { isConnectionError, isForbiddenError, type ReadError } from '@/api/apiError';
import { describeApiError } from '@/api/errorMessages';
import { StateMessage } from '@/components/feedback/stateMessage';

/** Takes the place of a list that has nothing to show because its read failed. */
export function ReadErrorState({ error, onRetry }: { error: ReadError; onRetry: () => unknown }) {
    const { t } = useTranslation();
    const action = { label: t('common.tryAgain'), onPress: onRetry };

    if (isConnectionError(error)) {
        return (
            <StateMessage
                icon="wifiOff"
                color="warning"
                title={t('errors.offline.title')}
                message={t('errors.offline.message')}
                action={action}
            />
        );
    }
    if (isForbiddenError(error)) {
        return (
            <StateMessage
                icon="lock"
                title={t('errors.forbidden.title')}
                message={t('errors.forbidden.message')}
                action={action}
            />
        );
    }
    return <StateMessage icon="cloudOff" color="errorText" {...describeApiError(t, error)} action={action} />;
}
