import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Token } from '@/api/schemas';
import { Callout } from '@/components/feedback/callout';
import { PasswordField } from '@/components/input/passwordField';
import { Sheet } from '@/components/sheet/sheet';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import type { SheetController } from '@/components/sheet/useSheet';
import { useSheetAutoFocus } from '@/components/sheet/useSheetAutoFocus';
import { AppText } from '@/components/text/appText';
import { MAX_CREDENTIAL_LENGTH } from '@/constants/limits';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { deleteTokens, type DeletionOutcome } from '@/redux/tokens/deleteTokens';
import { TokenCard } from './tokenCard';

const MAX_CARD_COUNT = 10;

type Step = 'biometrics' | 'password' | Exclude<DeletionOutcome, 'finished'>;

interface TokenDeletionSheetProps {
    controller: SheetController;
    tokens: Token[];
    isOffline: boolean;
}

/** Precedes the prompt, because Face ID passes without any gesture: one stray tap would delete a token. */
export function TokenDeletionSheet({ controller, tokens, isOffline }: TokenDeletionSheetProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const hasBiometrics = useAppSelector((state) => state.session?.hasBiometrics);
    const [step, setStep] = useState<Step>(hasBiometrics ? 'biometrics' : 'password');
    const [password, setPassword] = useState('');
    const [isDeleting, runDeletion] = useExclusiveTask();

    const count = tokens.length;
    const isCurrentDevice = tokens.some(({ current }) => current);
    const needsPassword = step !== 'biometrics' && step !== 'biometricsFailed';
    const passwordRef = useSheetAutoFocus(needsPassword && !controller.isClosing);
    const isPasswordTooLong = password.length > MAX_CREDENTIAL_LENGTH;
    const isInputValid = !needsPassword || (password !== '' && !isPasswordTooLong);
    const canConfirm = isInputValid && !isOffline && !controller.isClosing;

    async function submitDeletion() {
        const outcome = await dispatch(deleteTokens(tokens, needsPassword ? password : undefined));
        setPassword('');
        if (outcome === 'finished') {
            controller.close();
        } else {
            setStep(outcome);
        }
    }

    function confirmDeletion() {
        if (canConfirm) {
            runDeletion(submitDeletion);
        }
    }

    function getPasswordError() {
        if (isPasswordTooLong) {
            return t('auth.inputTooLong');
        }
        const wasRejected = step === 'invalidPassword' && password === '' && !controller.isClosing;
        return wasRejected ? t('tokens.deletion.invalidPassword') : undefined;
    }

    function renderWarning() {
        // Both warnings say that nothing was sent, which is false once a request has left.
        if (isDeleting || controller.isClosing) {
            return null;
        }
        if (isOffline) {
            return <Callout tone="warning" icon="wifiOff" message={t('actions.offline')} />;
        }
        const action = { label: t('tokens.deletion.usePassword'), onPress: () => setStep('password') };
        return (
            step === 'biometricsFailed' && (
                <Callout tone="warning" message={t('tokens.deletion.biometricsFailed')} action={action} />
            )
        );
    }

    return (
        <Sheet
            controller={controller}
            title={t('tokens.deletion.title', { count })}
            isBusy={isDeleting}
            footer={
                <>
                    {renderWarning()}
                    {needsPassword && (
                        <PasswordField
                            ref={passwordRef}
                            variant="sunken"
                            value={password}
                            onChangeText={setPassword}
                            onSubmitEditing={confirmDeletion}
                            errorMessage={getPasswordError()}
                        />
                    )}
                    <SheetButtons
                        label={t(isCurrentDevice ? 'tokens.deletion.confirmCurrent' : 'tokens.deletion.confirm')}
                        variant="dangerFilled"
                        icon={needsPassword ? undefined : 'biometrics'}
                        isBusy={isDeleting}
                        isDisabled={!canConfirm}
                        onPress={confirmDeletion}
                        onBack={controller.close}
                    />
                </>
            }
        >
            {isCurrentDevice ? (
                <Callout tone="warning" message={t('tokens.deletion.currentWarning')} />
            ) : (
                <AppText variant="label" color="textSecondary">
                    {t('tokens.deletion.message', { count })}
                </AppText>
            )}
            {tokens.slice(0, MAX_CARD_COUNT).map((token) => (
                <TokenCard key={token.id} token={token} isSunken />
            ))}
            {count > MAX_CARD_COUNT && (
                <AppText variant="label" color="textMuted" align="center">
                    {t('tokens.deletion.moreTokens', { count: count - MAX_CARD_COUNT })}
                </AppText>
            )}
            {step === 'biometricsUnavailable' && (
                <Callout tone="info" message={t('tokens.deletion.biometricsUnavailable')} />
            )}
        </Sheet>
    );
}
