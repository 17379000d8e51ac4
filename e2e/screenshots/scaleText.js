/**
 * Runs in the page, and enlarges its text as a phone's font size setting would. The browser
 * renderer ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the props
 * of the `Text` that rendered each element.
 */
export const scaleText = (fontScale) => {
    const getElementScale = (element) => {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        for (let fiber = element[fiberKey].return; !fiber.stateNode; fiber = fiber.return) {
            const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps;
            if (!allowFontScaling || maxFontSizeMultiplier) {
                return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
            }
        }
        return fontScale;
    };

    // The app reads the preview's font scale when it returns to the foreground.
    document.documentElement.style.fontSize = `${fontScale}rem`;
    document.dispatchEvent(new Event('visibilitychange'));

    for (const element of document.querySelectorAll('#root :is([dir], [dir] > span)')) {
        const scale = getElementScale(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
};
