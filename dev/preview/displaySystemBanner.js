const DISPLAY_DURATION_MS = 5000;

/** Draws above the app what a phone's system would: a notification, the share sheet. */
export const displaySystemBanner = ({ title, body, onPress }) => {
    const banner = Object.assign(document.createElement('div'), {
        className: 'system-banner',
        role: 'status',
    });
    banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
    banner.addEventListener('click', () => {
        banner.remove();
        onPress?.();
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
};
