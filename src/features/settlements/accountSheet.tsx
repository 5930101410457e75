import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { OptionCard } from '@/components/card/optionCard';
import { TextField } from '@/components/input/textField';
import { Sheet } from '@/components/sheet/sheet';
import { SheetButtons } from '@/components/sheet/sheetButtons';
import type { SheetController } from '@/components/sheet/useSheet';
import { createSearchMatcher, normalizeSearchText } from '@/util/search';
import { trimInputText } from './inputText';

const MAX_ACCOUNT_LENGTH = 200;
const MAX_SUGGESTION_COUNT = 30;

interface AccountSheetProps {
    controller: SheetController;
    /** Undefined stands for all accounts. */
    account: string | undefined;
    seenAccounts: string[];
    onApply: (account: string | undefined) => void;
}

export function AccountSheet({ controller, account = '', seenAccounts, onApply }: AccountSheetProps) {
    const { t } = useTranslation();
    const [typedText, setTypedText] = useState<string | null>(null);
    const enteredAccount = typedText === null ? account : trimInputText(typedText);
    // The applied account does not narrow the suggestions, so that another one is a single tap away.
    const isMatch = createSearchMatcher(typedText ?? '');
    const suggestions = seenAccounts.filter((seenAccount) => isMatch(normalizeSearchText(seenAccount)));

    function applyAccount(selectedAccount: string) {
        onApply(selectedAccount || undefined);
        controller.close();
    }

    return (
        <Sheet
            controller={controller}
            title={t('settlements.accountFilter.title')}
            footer={
                <SheetButtons
                    label={t('lists.apply')}
                    onPress={() => applyAccount(enteredAccount)}
                    onBack={controller.close}
                />
            }
        >
            <TextField
                label={t('actions.terms.account')}
                placeholder={t('settlements.accountFilter.placeholder')}
                variant="sunken"
                returnKeyType="search"
                maxLength={MAX_ACCOUNT_LENGTH}
                value={typedText ?? account}
                onChangeText={setTypedText}
                onSubmitEditing={() => applyAccount(enteredAccount)}
            />
            <View role="radiogroup" style={styles.options}>
                {['', ...suggestions.slice(0, MAX_SUGGESTION_COUNT)].map((option) => (
                    <OptionCard
                        key={option}
                        title={option || t('settlements.accountFilter.all')}
                        isSunken
                        isSelected={option === enteredAccount}
                        onPress={() => applyAccount(option)}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    options: { gap: 8 }
});
