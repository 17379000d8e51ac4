.badge {
    flex: none;
    letter-spacing: 0;
    text-transform: none;
}

.button {
    min-height: 3rem;
    padding-inline: 1.125rem;
}

.chip {
    justify-content: center;
    width: 100%;
    height: 3rem;
    padding: 0;
    font-weight: 700;

    &:not([data-checked]) {
        border-color: var(--outline);
        background: var(--surface);
    }
}

.input {
    --input-height-md: 3rem;
    --input-bg: var(--surface);

    &:not([data-error]) {
        --input-bd: var(--outline);
    }

    & > :focus-within {
        box-shadow: 0 0 0 1px var(--input-bd);
    }
}

.label {
    margin-bottom: 0.375rem;
    font-size: var(--mantine-font-size-sm);
}

.menu {
    border-color: var(--outline-variant);
    background: var(--surface);
}

.menuItem {
    min-height: 2.75rem;
    font-size: var(--mantine-font-size-md);
}

.modalTitle {
    font-size: 1.375rem;
    font-weight: 700;
    line-height: 1.3;
}

.toggle:not(:checked, [data-error]) {
    border-color: var(--outline);
    background: var(--surface);
}
