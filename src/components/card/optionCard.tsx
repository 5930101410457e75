import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon/icon';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { TouchableCard } from './card';

/** At a larger scale, a CNPJ does not fit on one line of the drawer. */
const MAX_CAPTION_SCALE = 1.6;

interface OptionCardProps {
    title: string;
    caption?: string;
    leading?: ReactNode;
    /** For options on a sheet. */
    isSunken?: boolean;
    isSelected: boolean;
    onPress: () => void;
}

/** One radio option of a list: a database, a company or a language. */
export function OptionCard({ title, caption, leading, isSunken, isSelected, onPress }: OptionCardProps) {
    return (
        <TouchableCard
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            accessibilityHint={caption}
            isSelected={isSelected}
            onPress={onPress}
            style={[styles.card, isSunken && !isSelected && styles.sunken]}
        >
            {leading}
            <View style={styles.labels}>
                <AppText isBold numberOfLines={3}>
                    {title}
                </AppText>
                {caption !== undefined && (
                    <AppText
                        variant="caption"
                        color="textMuted"
                        numberOfLines={4}
                        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
                    >
                        {caption}
                    </AppText>
                )}
            </View>
            <Icon name={isSelected ? 'circleCheck' : 'circle'} size={22} color={isSelected ? 'link' : 'border'} />
        </TouchableCard>
    );
}

const styles = StyleSheet.create({
    card: { minHeight: layout.inputHeight, flexDirection: 'row', alignItems: 'center', gap: layout.gap },
    sunken: { backgroundColor: colors.background },
    labels: { flex: 1 }
});
