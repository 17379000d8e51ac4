@media screen {
    .root {
        display: flex;
        flex-direction: column;
        min-height: 100dvh;
    }

    .main {
        flex: 1;
        width: 100%;
        max-width: 72rem;
        margin-inline: auto;
        padding: clamp(1.5rem, 3vw, 2.5rem) clamp(1rem, 3vw, 2.5rem);

        /* Keeps a focused field and its label clear of the sticky header. */
        & * {
            scroll-margin-block: 9rem;
        }
    }
}

.header {
    position: sticky;
    top: 0;
    z-index: var(--mantine-z-index-app);
    border-bottom: 1px solid var(--outline-variant);
    background: var(--surface);
}

.toolbar {
    height: 4rem;
    padding-inline: clamp(0.75rem, 2vw, 1.75rem);
}

.brand {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    min-height: 3rem;
    margin-right: auto;
    color: var(--on-surface);
    font-size: 1.25rem;
    white-space: nowrap;
}

.offlineBanner {
    display: grid;
    grid-auto-flow: column;
    justify-content: center;
    gap: 0.5rem;
    padding: 0.625rem 1rem;
    background: var(--warning-container);
    color: var(--warning);
    font-size: var(--mantine-font-size-sm);
    font-weight: 700;
}

.sidebar {
    width: 16rem;
    padding: 1rem;
    border-right: 1px solid var(--outline-variant);
    background: var(--surface);

    & nav {
        position: sticky;
        top: 5rem;
    }
}

.link {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 3rem;
    padding-inline: 0.75rem;
    border-radius: var(--mantine-radius-md);
    color: var(--on-surface-variant);
    text-decoration: none;

    &:hover {
        background: var(--neutral-container);
    }

    &[aria-current] {
        background: var(--primary-container);
        color: var(--primary);
        font-weight: 700;
    }
}
