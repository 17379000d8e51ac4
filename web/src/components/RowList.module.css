.list {
    margin: 0;
    padding: 0;
    list-style: none;
}

.list > li:not(:first-of-type) {
    margin-top: 0.875rem;
    padding-top: 0.875rem;
    border-top: 1px solid var(--outline-variant);
}
