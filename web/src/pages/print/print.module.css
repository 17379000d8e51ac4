.paper {
    background: var(--surface);
    color: var(--on-surface);
    print-color-adjust: exact;
}

/* The poster has the proportions of A4 inside its margins, and its sizes follow its width. */
.posterFrame {
    container-type: inline-size;
}

.poster {
    display: grid;
    grid-template-rows: 1fr auto;
    aspect-ratio: 190 / 272;
    border: 1px solid var(--outline-variant);
    border-radius: 3cqw;
    font-size: max(0.75rem, 2.8cqw);
    text-align: center;

    & :is(h2, p) {
        margin: 0;
    }

    & h2 {
        font-size: 7cqw;
        line-height: 1.2;
    }

    & strong {
        display: block;
        color: var(--primary);
        font-size: 8cqw;
        letter-spacing: 0.05em;
        line-height: 1.3;
    }
}

.posterHero {
    display: grid;
    place-content: center;
    justify-items: center;
    gap: 2.5cqw;
    padding: 5cqw;
    border-radius: 3cqw;
    background: var(--hero);
    color: var(--on-hero);
    font-size: 1.2em;

    & svg {
        width: 26cqw;
    }
}

.posterDetails {
    display: grid;
    grid-template-columns: 36cqw 1fr;
    align-items: center;
    gap: 3cqw 5cqw;
    padding: 7cqw 6cqw 5cqw;
    text-align: left;

    & svg {
        width: 100%;
        height: auto;
    }
}

.url {
    grid-column: 1 / -1;
    color: var(--on-surface-variant);
    text-align: center;
}

.slips {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
    gap: 1rem;
}

.slip {
    padding: 1.25rem;
    border: 1px dashed var(--outline);
    border-radius: var(--mantine-radius-lg);
    break-inside: avoid;
}

@media screen {
    .posterFrame {
        max-width: 36rem;
    }
}

@media print {
    .slips {
        grid-template-columns: 1fr 1fr;
        gap: 0;
    }

    .slip {
        border-radius: 0;
    }
}
