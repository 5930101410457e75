import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RouteParams } from '@/constants/routes';

export function useAppNavigation() {
    return useNavigation<StackNavigationProp<RouteParams>>();
}
