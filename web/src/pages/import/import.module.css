.dropZone {
    padding-inline: 1rem;
    border: 2px dashed var(--primary-outline);
    border-radius: var(--mantine-radius-lg);
    background: var(--surface);

    &[data-active='true'] {
        border-color: var(--primary);
        background: var(--primary-container);
    }
}

.tabs {
    gap: 0.5rem;
}

.tab {
    flex: 1;
    align-items: start;
    min-width: 0;
    padding: 0.75rem clamp(0.5rem, 2vw, 1rem);
    border: 2px solid var(--outline-variant);
    border-radius: var(--mantine-radius-md);
    white-space: normal;

    &[data-active] {
        border-color: var(--primary);
        background: var(--primary-container);
    }
}

.actionBar {
    position: sticky;
    bottom: 0;
    z-index: 2;
    margin-inline: -1rem;
    padding: 0.75rem 1rem;
    border-top: 1px solid var(--outline-variant);
    background: var(--background);
}
