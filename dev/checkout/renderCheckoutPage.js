import { createFormatters } from '@madang/domain/formatters';
import escapeHtml from 'lodash/escape.js';

const LABELS = {
    en: {
        title: 'Sandbox checkout · no money moves',
        approve: 'Approve',
        decline: 'Decline',
        confirmLate: 'Confirm late',
        neverConfirm: 'Never confirm',
        cancel: 'Cancel',
    },
    ko: {
        title: '테스트 결제 · 실제로 결제되지 않아요',
        approve: '승인',
        decline: '거절',
        confirmLate: '늦게 승인',
        neverConfirm: '응답 없음',
        cancel: '취소',
    },
};

const STYLE = `
    @font-face { font-family: Pretendard; src: url(/fonts/Pretendard-Regular.otf); }
    body { margin: 0; padding: 40px 20px; background: #fff; color: #191f28; font: 16px Pretendard; }
    p { margin: 0 0 8px; color: #4e5968; }
    h1 { margin: 0 0 32px; }
    button { width: 100%; height: 52px; margin-bottom: 10px; border: 0; border-radius: 10px;
        background: #eef1f4; color: inherit; font: inherit; }
    button:first-child { background: #1b64da; color: #fff; }`;

/** Returns the page of `order`, with a submit button for each of `actions`. */
export const renderCheckoutPage = ({ academyName, amountKrw, language }, actions) => {
    const labels = LABELS[language];
    const buttons = actions.map(
        (action) => `<button name="action" value="${action}">${labels[action]}</button>`,
    );
    return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${labels.title}</title><style>${STYLE}</style>
<p>${labels.title}</p>
<p>${escapeHtml(academyName)}</p>
<h1>${createFormatters(language).formatKrw(amountKrw)}</h1>
<form method="post">${buttons.join('')}</form>
</html>`;
};

/** Returns a page that opens `url`, and first reports it to the browser preview's web view. */
export const renderRedirectPage = (url) => `<!doctype html>
<a href="${escapeHtml(url)}"></a>
<script>
    const { href } = document.links[0];
    parent.postMessage({ nextUrl: href }, '*');
    location.replace(href);
</script>`;
