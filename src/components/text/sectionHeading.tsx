import { StyleSheet } from 'react-native';

import { AppText } from './appText';

export function SectionHeading({ children }: { children: string }) {
    return (
        <AppText role="heading" variant="caption" color="textMuted" isBold style={styles.heading}>
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    heading: { marginTop: 4, textTransform: 'uppercase', letterSpacing: 0.4 }
});
