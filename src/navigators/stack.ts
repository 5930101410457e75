import { Platform } from 'react-native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useHasOpenSheet } from '@/components/sheet/openSheets';
import type { RouteParams } from '@/constants/routes';

export const Stack = createStackNavigator<RouteParams>();

export function useStackOptions(): StackNavigationOptions {
    const isMotionReduced = useReducedMotion();
    const hasOpenSheet = useHasOpenSheet();
    return {
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'slide_from_right',
        gestureEnabled: Platform.OS === 'ios' && !hasOpenSheet,
        gestureDirection: 'horizontal',
        cardStyle: { flex: 1 }
    };
}
