import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import type { Rejection } from '@/api/apiError';
import type { PixTransfer } from '@/api/schemas';
import { FieldTable } from '@/components/card/fieldTable';
import { useShakeAnimation } from '@/components/input/useShakeAnimation';
import type { SheetController } from '@/components/sheet/useSheet';
import { MIN_PIN_LENGTH } from '@/constants/limits';
import { ActionConfirmSheet } from '@/features/common/action/actionConfirmSheet';
import { useActionAvailability } from '@/hooks/useActionAvailability';
import { useCompany } from '@/hooks/useCompany';
import { useAppDispatch } from '@/redux/hooks';
import { canRetryPin, isPinLocked, payPixTransfer } from '@/redux/pix/payPixTransfer';
import { useServices } from '@/services/servicesContext';
import { formatAmount } from '@/util/amount';
import { formatTaxId } from '@/util/taxId';
import { PinIndicator } from './pinIndicator';
import { PinKeypad } from './pinKeypad';
import { formatPixKey } from './pixKey';

interface PaymentSheetProps {
    controller: SheetController;
    transfer: PixTransfer;
    onAttempt: (isPinLocked: boolean) => void;
}

export function PaymentSheet({ controller, transfer, onAttempt }: PaymentSheetProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { lifecycle } = useServices();
    const { shakeStyle, startShake } = useShakeAnimation();
    const company = useCompany(transfer.companyId);
    const canPay = useActionAvailability(transfer) === 'available';
    const [pin, setPin] = useState('');
    const [pinRejection, setPinRejection] = useState<Rejection>();

    // Clears the PIN on leaving the app, so that whoever holds the phone next cannot confirm with it.
    useEffect(() => lifecycle.subscribe(() => setPin('')), [lifecycle]);

    async function sendPayment() {
        const outcome = await dispatch(payPixTransfer(transfer, pin));
        setPin('');
        onAttempt(outcome.kind === 'rejected' && isPinLocked(outcome.rejection));
        if (outcome.kind === 'rejected' && canRetryPin(outcome.rejection)) {
            setPinRejection(outcome.rejection);
            startShake();
        }
        return outcome;
    }

    return (
        <ActionConfirmSheet
            controller={controller}
            record={transfer}
            title={t('pix.confirmTitle')}
            confirmLabel={t('pix.confirm')}
            input={
                <>
                    <Animated.View style={shakeStyle}>
                        <PinIndicator digitCount={pin.length} rejection={pinRejection} />
                    </Animated.View>
                    <PinKeypad onChange={setPin} isDisabled={!canPay} />
                </>
            }
            isInputValid={pin.length >= MIN_PIN_LENGTH}
            onConfirm={sendPayment}
            isCorrectable={canRetryPin}
        >
            <FieldTable
                isSunken
                fields={[
                    { label: t('actions.terms.amount'), value: formatAmount(transfer.amountCents), emphasis: 'bold' },
                    {
                        label: t('actions.to'),
                        value: transfer.receiverName,
                        caption: formatPixKey(transfer.pixKey).text
                    },
                    { label: t('actions.from'), value: company.name, caption: formatTaxId(company.taxId) }
                ]}
            />
        </ActionConfirmSheet>
    );
}
