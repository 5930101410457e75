#root {
    display: flex;
    flex-direction: column;
    overflow: clip;
}

* {
    scrollbar-width: none;
}

/* The app draws its own focus ring. */
input,
textarea {
    outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0, so the frame supplies the values. */
.framed > [style*='safe-area-inset-top'] {
    padding-block: 47px 34px !important;
}

.biometric-dialog {
    box-sizing: border-box;
    width: 280px;
    padding: 28px 20px 20px;
    border: 1px solid var(--divider);
    border-radius: 20px;
    outline: none;
    background: var(--surface);
    box-shadow: 0 24px 64px rgb(0 0 0 / 50%);
    color: var(--text);
    text-align: center;

    &::backdrop {
        background: rgb(0 0 0 / 55%);
    }

    h2 {
        margin: 14px 0 6px;
        font: 18px/24px 'Lato-Bold';
        overflow-wrap: anywhere;
    }

    p {
        margin: 0 0 22px;
        color: var(--textMuted);
        font-size: 13px;
    }

    div {
        display: flex;
        gap: 10px;
    }

    button {
        flex: 1;
        height: 46px;
        border: 0;
        border-radius: 10px;
        background: var(--surfaceRaised);
        color: inherit;
        font: 16px 'Lato-Bold';
        cursor: pointer;

        &:last-child {
            background: var(--primary);
        }

        &:hover {
            filter: brightness(1.15);
        }
    }
}

/* A covered screen keeps its layout on a phone. With `display: none`, FlashList would measure its rows as empty. */
#root div[style*='display: none'] {
    display: flex !important;
}

#root div[style*='display: none'],
#root div[style*='display: none'] [style*='visibility'] {
    visibility: hidden !important;
}
