import { customAlphabet } from 'nanoid';

/** Omits 0, 1, I, L and O, which readers confuse. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** `generateCode(length)` returns a code from a cryptographically secure source. */
export const generateCode = customAlphabet(CODE_ALPHABET);
