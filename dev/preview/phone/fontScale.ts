import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
    return: Fiber | null;
    type: unknown;
    memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props, so they are read from the component that rendered `element`. */
function getMaxFontScale(element: Element): number {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as Fiber | undefined;
    for (let parent = fiber?.return; parent && typeof parent.type !== 'string'; parent = parent.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = parent.memoizedProps ?? {};
        if (maxFontSizeMultiplier) {
            return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
    }
    return 1;
}

/** Imitates the phone's text size setting, which react-native-web lacks. Call it before the app renders. */
export function simulateFontScale(fontScale: number) {
    if (fontScale === 1) {
        return;
    }
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

    new MutationObserver(() => {
        for (const element of document.querySelectorAll<HTMLElement>(':is([dir], span):not([data-scaled])')) {
            const scale = Math.min(fontScale, getMaxFontScale(element));
            const { fontSize, lineHeight } = getComputedStyle(element);
            element.dataset.scaled = '';
            if (scale > 1) {
                element.style.fontSize = `calc(${fontSize} * ${scale})`;
                element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
            }
        }
    }).observe(document.body, { childList: true, subtree: true });
}
