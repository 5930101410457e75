.card {
    padding: 2px 14px;
    border-radius: 8px;
    background: var(--surface);
}

.row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px 12px;
    min-height: 32px;
    padding-block: 8px;

    & + & {
        border-top: 1px solid var(--divider);
    }
}

.row-controls {
    display: flex;
    align-items: center;
    gap: 8px;
}

.stacked {
    flex-direction: column;
    align-items: stretch;
    padding-block: 9px 11px;

    .row-label {
        display: flex;
        flex-wrap: wrap;
        align-items: baseline;
        justify-content: space-between;
        color: var(--textSecondary);
        font-size: 13px;
    }

    button {
        flex: 1;
    }

    .wide {
        flex: 1.5;
    }
}

button,
select,
input[type='text'] {
    box-sizing: border-box;
    height: 32px;
    padding: 0 10px;
    border: 0;
    border-radius: 4px;
    background: var(--surfaceRaised);
    color: var(--text);
    font: inherit;
    white-space: nowrap;
}

select {
    min-width: 0;
}

input[type='text'] {
    flex: 4;
    width: 0;
    border: 1px solid var(--border);
    background: none;
    text-overflow: ellipsis;
}

:focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 1px;
}

button,
select,
label {
    cursor: pointer;
}

button {
    transition: background-color 120ms;

    &:hover {
        filter: brightness(1.2);
    }

    &:active {
        filter: brightness(0.9);
    }

    &.primary {
        height: 40px;
        background: var(--primary);
        font: 15px 'Lato-Bold';
    }

    &[data-outcome] {
        background: color-mix(in srgb, currentColor 14%, transparent);
        color: var(--success);
    }

    &[data-outcome='failure'] {
        color: var(--errorText);
    }
}

.copy {
    display: flex;
    align-items: center;
    gap: 6px;

    span {
        margin-right: auto;
    }
}

.digits {
    width: 132px;
    font: 18px 'ChakraPetch-SemiBold';
    letter-spacing: 2px;
}

.countdown {
    width: 20px;
    fill: none;
    stroke: var(--divider);
    stroke-width: 4;
    rotate: -90deg;

    :last-child {
        stroke: var(--accent);
    }
}

[role='switch'] {
    width: 42px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, var(--text) 9px, transparent 10px) 0 / 24px no-repeat var(--border);
    cursor: inherit;
    appearance: none;
    transition: background 120ms;

    &:checked {
        background-color: var(--primary);
        background-position: 100%;
    }
}
