@font-face {
    font-family: Pretendard;
    font-weight: 400;
    font-display: swap;
    src: url('./fonts/Pretendard-Regular.subset.woff2') format('woff2');
}

@font-face {
    font-family: Pretendard;
    font-weight: 700;
    font-display: swap;
    src: url('./fonts/Pretendard-Bold.subset.woff2') format('woff2');
}

body {
    background: var(--background);
    overflow-wrap: anywhere;
    word-break: keep-all;
}

@page {
    size: A4;
    margin: 10mm;
}

@media print {
    :root {
        color-scheme: light;
    }

    body {
        background: none;
    }

    .screen-only {
        display: none !important;
    }
}
