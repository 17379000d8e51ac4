/** Returns the word for a make-up or walk-in row, and null for a regular one. */
export const describeRowKind = ({ kind }, t) =>
    kind === 'regular' ? null : t(`attendance.kinds.${kind}`);
