@font-face {
    font-family: 'Lato-Regular';
    src: url('@/assets/fonts/Lato-Regular.ttf');
}

@font-face {
    font-family: 'Lato-Bold';
    src: url('@/assets/fonts/Lato-Bold.ttf');
}

@font-face {
    font-family: 'ChakraPetch-SemiBold';
    src: url('@/assets/fonts/ChakraPetch-SemiBold.ttf');
}

html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    overflow: hidden;
    background: var(--background);
    color: var(--text);
    font-family: 'Lato-Regular', sans-serif;
    font-synthesis: none;
    -webkit-font-smoothing: antialiased;
}
