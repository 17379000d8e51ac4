/** A decorative icon. `path` is an export of @mdi/js. */
const Icon = ({ path, size = 20 }) => (
    <svg viewBox="0 0 24 24" width={size} height={size} fill="currentColor" aria-hidden>
        <path d={path} />
    </svg>
);

export default Icon;
