import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/feedback/callout';
import type { IconName } from '@/components/icon/icon';
import type { LookupFailure } from './lookupFailure';

const ICONS: Partial<Record<LookupFailure['cause'], IconName>> = {
    offline: 'wifiOff',
    unreachable: 'cloudOff',
    timeout: 'clockAlert',
    rejected: 'lock',
    noDatabases: 'database'
};

interface LookupFailureCalloutProps {
    failure: LookupFailure;
    onUseAddress: (apiUrl: string) => unknown;
}

export function LookupFailureCallout({ failure, onUseAddress }: LookupFailureCalloutProps) {
    const { t } = useTranslation();
    const title = t(`settings.lookupErrors.${failure.cause}.title`);
    const nextStep = t(`settings.lookupErrors.${failure.cause}.message`, { replace: failure });

    if (failure.cause === 'redirected') {
        const action = { label: t('settings.useRedirectTarget'), onPress: () => onUseAddress(failure.url) };
        return <Callout tone="warning" title={title} message={nextStep} action={action} />;
    }
    const message = failure.cause === 'rejected' ? `${failure.serverMessage}\n${nextStep}`.trim() : nextStep;
    return <Callout tone="error" icon={ICONS[failure.cause]} title={title} message={message} />;
}
