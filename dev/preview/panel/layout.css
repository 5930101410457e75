.desktop {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(24px, 4vw, 64px);
    height: 100%;
    padding-inline: 24px 12px;
    background: radial-gradient(70% 60% at 30% 0%, var(--surfaceSelected), transparent) var(--header);
}

.phone-frame {
    flex: none;
    width: calc(390px * var(--scale));
    height: calc(844px * var(--scale));
}

.phone-screen {
    position: absolute;
    width: 390px;
    height: 844px;
    overflow: clip;
    border-radius: 46px;
    background: var(--background);
    box-shadow:
        0 0 0 8px #000,
        0 0 0 10px var(--divider),
        0 24px 72px rgb(0 0 0 / 60%);
    transform: scale(var(--scale));
    transform-origin: 0 0;

    iframe {
        width: 100%;
        height: 100%;
        border: 0;
    }
}

.status-bar {
    position: absolute;
    inset: 17px 30px auto 36px;
    display: flex;
    align-items: center;
    gap: 6px;
    font: 15px/22px 'Lato-Bold';
    pointer-events: none;

    time {
        margin-right: auto;
    }
}

.home-indicator {
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
    pointer-events: none;
}

aside {
    display: grid;
    flex: 0 1 720px;
    grid-template-columns: repeat(auto-fit, minmax(min(330px, 100%), 1fr));
    column-gap: 16px;
    box-sizing: border-box;
    max-height: 100%;
    padding: 16px 4px;
    overflow-y: auto;
    font-size: 14px;
    scrollbar-color: var(--divider) transparent;

    header {
        display: flex;
        flex-wrap: wrap;
        grid-column: 1 / -1;
        align-items: center;
        gap: 12px;
    }
}

h1 {
    margin: 0 auto 0 0;
    font: 20px/22px 'ChakraPetch-SemiBold';
    letter-spacing: 1px;
}

h2 {
    margin: 18px 0 8px;
    color: var(--textMuted);
    font: 12px 'Lato-Bold';
    letter-spacing: 0.5px;
    text-transform: uppercase;
}

small {
    display: block;
    color: var(--textMuted);
    font: 12px/16px 'Lato-Regular';
    letter-spacing: 0;
}
