import { useEffect } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button/button';
import { StateMessage } from '@/components/feedback/stateMessage';
import { BrandMark } from '@/components/icon/brandMark';
import { BrandGlow } from '@/components/layout/brandGlow';
import { Screen, ScreenFooter } from '@/components/layout/screen';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { layout } from '@/constants/theme';
import { useServices } from '@/services/servicesContext';

/** Takes the place of the navigator after a failed launch (`storage`) or a rendering error (`crash`). */
export function RecoveryScreen({ cause, onRetry }: { cause: 'storage' | 'crash'; onRetry: () => void }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { launchScreen } = useServices();

    useEffect(() => launchScreen.hide(), [launchScreen]);

    return (
        <Screen>
            <BrandGlow />
            <View style={{ marginTop: insets.top + 2 * layout.gutter }}>
                <BrandMark isCompact />
            </View>
            <ScreenScroll>
                <StateMessage
                    icon="warning"
                    color="warning"
                    title={t(`recovery.${cause}.title`)}
                    message={t(`recovery.${cause}.message`)}
                />
            </ScreenScroll>
            <ScreenFooter>
                <Button
                    label={t(cause === 'crash' ? 'recovery.restart' : 'common.tryAgain')}
                    icon="refresh"
                    onPress={onRetry}
                />
            </ScreenFooter>
        </Screen>
    );
}
