@font-face {
    font-family: Pretendard-Regular;
    src: url('../../mobile/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
    font-family: Pretendard-Bold;
    src: url('../../mobile/assets/fonts/Pretendard-Bold.otf');
}
@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
    height: 100%;
    background: #dfdfe9;
}

#root {
    display: flex;
    max-width: 430px;
    height: 100%;
    margin: 0 auto;
    overflow: hidden;
    word-break: keep-all;
}

input,
textarea {
    outline: none;
}

input[type='time'] {
    padding: 12px;
    border: 1px solid #8b8a9b;
    border-radius: 12px;
    font: 22px Pretendard-Bold;
    color-scheme: light dark;
}

iframe {
    flex: 1;
    border: 0;
}

.system-banner {
    position: fixed;
    inset: 8px 8px auto;
    max-width: 382px;
    margin: 0 auto;
    padding: 12px 16px;
    border-radius: 18px;
    background: #2b2b33f2;
    color: #fff;
    font: 14px/20px Pretendard-Regular;
    white-space: pre-line;
    cursor: pointer;
}

.system-banner strong {
    display: block;
    font: 14px/20px Pretendard-Bold;
}
