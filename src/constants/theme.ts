export const colors = {
    header: '#13131a',
    background: '#1b1b24',
    surface: '#282833',
    surfaceRaised: '#343441',
    surfaceSelected: '#272c4a',
    divider: '#3a3a48',
    border: '#7a7a8e',
    text: '#ffffff',
    textSecondary: '#c4c4d2',
    textMuted: '#a3a3b3',
    primary: '#3554d8',
    primaryDark: '#22379a',
    textOnPrimary: '#e4eaff',
    link: '#93b1ff',
    success: '#3ed69a',
    textOnSuccess: '#06281a',
    warning: '#ffc647',
    errorText: '#ff8a8a',
    errorFill: '#c93434',
    info: '#6cbcff',
    accent: '#7dffc9',
    backdrop: '#000000a6'
} as const;

export type ColorName = keyof typeof colors;

/** Returns the color at 14% opacity: the background of badges, callouts and icon tiles. */
export function getTint(colorName: ColorName): string {
    return `${colors[colorName]}24`;
}

export const fonts = { regular: 'Lato-Regular', bold: 'Lato-Bold', display: 'ChakraPetch-SemiBold' } as const;

export const typography = {
    amount: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
    title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
    digit: { fontFamily: fonts.display, fontSize: 26, lineHeight: 34 },
    sheetTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
    cardAmount: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
    button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
    small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 }
} as const;

export const layout = {
    gutter: 20,
    gap: 12,
    cardPadding: 16,
    cardRadius: 8,
    controlRadius: 4,
    sheetRadius: 12,
    pillRadius: 999,
    buttonHeight: 56,
    inputHeight: 52,
    minTargetSize: 44,
    maxFontScale: 2,
    /** Titles and buttons that never scroll grow less, to leave room for the content. */
    maxFrameFontScale: 1.3,
    /** Below these window sizes, measured in units of the user's text size, layouts become compact. */
    shortWindowHeight: 640,
    narrowWindowWidth: 350
} as const;

export const ANIMATION_DURATION_MS = 220;
