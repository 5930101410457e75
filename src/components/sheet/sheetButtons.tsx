import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/button/button';

/** "Back" beside the confirming button, which takes the remaining props. */
export function SheetButtons({ onBack, ...confirmProps }: ButtonProps & { onBack: () => void }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <Button
                label={t('common.back')}
                variant="secondary"
                isDisabled={confirmProps.isBusy}
                onPress={onBack}
                style={styles.back}
            />
            <Button {...confirmProps} style={styles.confirm} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    back: { flexGrow: 1 },
    confirm: { flexGrow: 1.5, maxWidth: '100%' }
});
