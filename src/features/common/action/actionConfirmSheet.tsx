import type { ReactNode } from 'react';

import type { Rejection } from '@/api/apiError';
import type { FinancialRecord } from '@/api/records';
import { Sheet } from '@/components/sheet/sheet';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import type { SheetController } from '@/components/sheet/useSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { getResultType } from '@/redux/financialActions/recordStatus';
import type { ActionOutcome } from '@/redux/financialActions/sendFinancialAction';
import { ConfirmationMessage } from './confirmationMessage';
import { EarlierAttemptWarning } from './earlierAttemptWarning';
import { useConfirmation } from './useConfirmation';

interface ActionConfirmSheetProps {
    controller: SheetController;
    /** The detail's record, which follows the sheet's own refetch. */
    record: FinancialRecord;
    title: string;
    confirmLabel: string;
    isDestructive?: boolean;
    /** The receipt. */
    children: ReactNode;
    /** Stays fixed above the buttons, such as a keypad. */
    input?: ReactNode;
    isInputValid?: boolean;
    /** Dispatches `runFinancialAction` for `record`. */
    onConfirm: () => Promise<ActionOutcome>;
    /** Keeps the sheet open after a rejection that the user can correct in it. */
    isCorrectable?: (rejection: Rejection) => boolean;
}

/** The confirmation of an approval, a payment or a cancellation. After a success it returns to the list. */
export function ActionConfirmSheet(props: ActionConfirmSheetProps) {
    const {
        controller,
        record,
        title,
        confirmLabel,
        isDestructive,
        children,
        input,
        isInputValid = true,
        onConfirm,
        isCorrectable
    } = props;
    const navigation = useAppNavigation();
    const [isSending, runSend] = useExclusiveTask();
    const confirmation = useConfirmation(record);

    async function sendAction() {
        const outcome = await onConfirm();
        if (outcome.kind === 'rejected' && isCorrectable?.(outcome.rejection)) {
            return;
        }
        controller.close();
        if (outcome.kind === 'accepted' && getResultType(outcome.record) === 'success' && navigation.isFocused()) {
            navigation.goBack();
        }
    }

    // The user's own action changes the status too, which needs no warning.
    const status = isSending || controller.isClosing ? 'ready' : confirmation.status;
    const isBlocked = status !== 'ready' && status !== 'loading';
    return (
        <Sheet
            controller={controller}
            title={title}
            isBusy={isSending}
            footer={
                <>
                    {!isBlocked && input}
                    <SheetButtons
                        label={confirmLabel}
                        variant={isDestructive ? 'dangerFilled' : 'primary'}
                        isBusy={isSending}
                        isLoading={status === 'loading'}
                        isDisabled={confirmation.status !== 'ready' || !isInputValid || controller.isClosing}
                        onPress={() => runSend(sendAction)}
                        onBack={controller.close}
                    />
                </>
            }
        >
            {isBlocked && <ConfirmationMessage confirmation={confirmation} record={record} />}
            {children}
            <EarlierAttemptWarning record={record} />
        </Sheet>
    );
}
