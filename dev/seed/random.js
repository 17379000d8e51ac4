const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a repeatable source of random values (the Lehmer generator) for a positive `seed`. */
export const createRandom = (seed) => {
    let state = seed;
    const drawFraction = () => {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    };
    const drawInteger = (minimum, maximum) =>
        minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
    return {
        drawFraction,
        drawInteger,
        drawItem: (items) => items[drawInteger(0, items.length - 1)],
    };
};
