import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/input/textField';
import { Sheet } from '@/components/sheet/sheet';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import type { SheetController } from '@/components/sheet/useSheet';
import { useSheetAutoFocus } from '@/components/sheet/useSheetAutoFocus';
import { AppText } from '@/components/text/appText';
import { MAX_REASON_LENGTH, MIN_REASON_LENGTH } from '@/constants/limits';
import { trimInputText } from './inputText';

interface ReasonSheetProps {
    controller: SheetController;
    text: string;
    onChangeText: (text: string) => void;
    /** Called only with a valid reason. */
    onContinue: (reason: string) => void;
}

export function ReasonSheet({ controller, text, onChangeText, onContinue }: ReasonSheetProps) {
    const { t } = useTranslation();
    const inputRef = useSheetAutoFocus(!controller.isClosing);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const reason = trimInputText(text);
    const { length } = reason;
    const isTooShort = length < MIN_REASON_LENGTH;
    const isTooLong = length > MAX_REASON_LENGTH;
    const isInvalid = isTooLong || (isTooShort && wasSubmitted);
    const message =
        isInvalid && isTooShort
            ? t('settlements.cancellation.reasonTooShort', { limit: MIN_REASON_LENGTH })
            : t(`settlements.cancellation.${isTooLong ? 'reasonTooLong' : 'reasonLength'}`, {
                  length,
                  limit: MAX_REASON_LENGTH
              });

    function submitReason() {
        setWasSubmitted(true);
        if (!isTooShort && !isTooLong) {
            onContinue(reason);
        }
    }

    return (
        <Sheet
            controller={controller}
            title={t('settlements.cancellation.start')}
            footer={
                <>
                    {/* In the footer it stays visible when the keyboard makes the field scroll. */}
                    <AppText
                        aria-live={isInvalid ? 'polite' : 'off'}
                        variant="small"
                        color={isInvalid ? 'errorText' : 'textMuted'}
                    >
                        {message}
                    </AppText>
                    <SheetButtons
                        label={t('settlements.cancellation.continue')}
                        onPress={submitReason}
                        onBack={controller.close}
                    />
                </>
            }
        >
            {/* `maxLength` would truncate a pasted reason silently. */}
            <TextField
                ref={inputRef}
                label={t('settlements.cancellation.reason')}
                placeholder={t('settlements.cancellation.reasonPlaceholder')}
                variant="sunken"
                multiline
                autoCorrect
                autoCapitalize="sentences"
                value={text}
                isInvalid={isInvalid}
                onChangeText={onChangeText}
            />
        </Sheet>
    );
}
