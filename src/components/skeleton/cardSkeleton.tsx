import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/card/card';
import { colors, layout } from '@/constants/theme';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

function getRecordShapes(width: number) {
    return [
        { x: 0, y: 3, width: width * 0.47, height: 14, rx: 4 },
        { x: width * 0.7, y: 3, width: width * 0.3, height: 14, rx: 4 },
        { x: 0, y: 31, width: width * 0.69, height: 10, rx: 4 },
        { x: 0, y: 61, width: width * 0.38, height: 10, rx: 4 },
        { x: width - 74, y: 55, width: 74, height: 22, rx: 11 }
    ];
}

function getOptionShapes(width: number) {
    return [
        { x: 0, y: 0, width: 40, height: 40, rx: 8 },
        { x: 52, y: 4, width: width * 0.5, height: 14, rx: 4 },
        { x: 52, y: 26, width: width * 0.3, height: 10, rx: 4 }
    ];
}

/** Placeholder cards shaped like record cards, or like cards with an icon tile (`option`). */
export function CardSkeleton({ variant }: { variant: 'record' | 'option' }) {
    const { t } = useTranslation();
    const isMotionReduced = useReducedMotion();
    const width = useWindowDimensions().width - 2 * (layout.gutter + layout.cardPadding);
    const shapes = variant === 'record' ? getRecordShapes(width) : getOptionShapes(width);

    return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
            {CARD_OPACITIES.map((opacity) => (
                <Card key={opacity} aria-hidden style={{ opacity }}>
                    <ContentLoader
                        width={width}
                        height={variant === 'record' ? 80 : 40}
                        animate={!isMotionReduced}
                        backgroundColor={colors.surfaceRaised}
                        foregroundColor={colors.divider}
                    >
                        {shapes.map((shape, index) => (
                            <Rect key={index} {...shape} />
                        ))}
                    </ContentLoader>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 10 }
});
