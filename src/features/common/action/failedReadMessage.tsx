import { useTranslation } from 'react-i18next';

import { describeApiError } from '@/api/errorMessages';
import { Callout } from '@/components/feedback/callout';
import type { FailedRead } from './useFreshRead';

export function FailedReadMessage({ read }: { read: FailedRead }) {
    const { t } = useTranslation();
    if (read.status === 'offline') {
        return <Callout tone="warning" icon="wifiOff" message={t('actions.offline')} />;
    }
    return (
        <Callout
            tone="error"
            {...describeApiError(t, read.error)}
            action={{ label: t('common.tryAgain'), onPress: read.retry }}
        />
    );
}
