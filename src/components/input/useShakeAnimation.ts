import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const STEP_DURATION_MS = 55;

/** The shake after an invalid code or PIN. Reanimated skips it when the system asks for reduced motion. */
export function useShakeAnimation() {
    const offset = useSharedValue(0);
    const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }), [offset]);

    function startShake() {
        offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, { duration: STEP_DURATION_MS }))));
    }

    return { shakeStyle, startShake };
}
