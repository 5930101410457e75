import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { IconButton } from '@/components/button/iconButton';
import { Callout } from '@/components/feedback/callout';
import { Icon } from '@/components/icon/icon';
import { TextField } from '@/components/input/textField';
import { getServerHost } from '@/util/serverHost';
import { LookupFailureCallout } from './lookupFailureCallout';
import type { ServerFormState } from './useServerForm';

interface AddressSectionProps {
    form: ServerFormState;
    onChange: (text: string) => void;
    onSubmit: (text: string) => unknown;
}

export function AddressSection({ form: { address, link, lookup }, onChange, onSubmit }: AddressSectionProps) {
    const { t } = useTranslation();
    return (
        <>
            <TextField
                label={t('settings.serverAddress')}
                placeholder={t('settings.addressPlaceholder')}
                value={address}
                onChangeText={onChange}
                onSubmitEditing={() => onSubmit(address)}
                inputMode="url"
                textContentType="URL"
                returnKeyType="search"
                errorMessage={
                    lookup.status === 'invalidAddress' ? t(`settings.addressErrors.${lookup.error}`) : undefined
                }
                isInvalid={lookup.status === 'failed'}
                leading={lookup.status === 'loaded' && <Icon name="lock" size={18} color="success" />}
                trailing={
                    address !== '' && (
                        <IconButton
                            icon="close"
                            label={t('settings.clearAddress')}
                            size={18}
                            color="textMuted"
                            onPress={() => onChange('')}
                        />
                    )
                }
            />
            {lookup.status === 'failed' && <LookupFailureCallout failure={lookup.failure} onUseAddress={onSubmit} />}
            {lookup.status === 'idle' && link && (
                <Callout
                    tone="info"
                    icon="link"
                    title={t('settings.link.title', { host: getServerHost(link.apiUrl) })}
                    message={t('settings.link.message')}
                />
            )}
            <Button
                label={t('settings.findDatabases')}
                variant="secondary"
                icon="search"
                isCompact
                isBusy={lookup.status === 'loading'}
                onPress={() => onSubmit(address)}
            />
            {lookup.status === 'idle' && address === '' && <Callout tone="info" message={t('settings.addressHint')} />}
        </>
    );
}
