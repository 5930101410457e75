import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/feedback/callout';
import { roundDuration } from '@/util/duration';

export type CodeHint =
    | { kind: 'notACode' | 'alreadyUsed' | 'notChecked' }
    | { kind: 'clockSkew'; skewMs: number }
    | { kind: 'rateLimited'; countdownText: string };

export function CodeHintCallout({ hint, onRetry }: { hint: CodeHint; onRetry: () => void }) {
    const { t } = useTranslation();
    switch (hint.kind) {
        case 'notACode':
        case 'alreadyUsed':
            return <Callout tone="warning" message={t(`auth.code.${hint.kind}`)} />;
        case 'notChecked':
            return (
                <Callout
                    tone="warning"
                    icon="cloudOff"
                    message={t('auth.code.notChecked')}
                    action={{ label: t('common.tryAgain'), onPress: onRetry }}
                />
            );
        case 'rateLimited':
            return <Callout tone="error" icon="clock" title={t('auth.rateLimited')} message={hint.countdownText} />;
        case 'clockSkew': {
            const { unit, count } = roundDuration(Math.abs(hint.skewMs));
            const duration = t(`common.durations.${unit}`, { count });
            return (
                <Callout
                    tone="warning"
                    icon="clockAlert"
                    message={t(hint.skewMs < 0 ? 'auth.code.clockBehind' : 'auth.code.clockAhead', { duration })}
                />
            );
        }
    }
}
