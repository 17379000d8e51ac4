import { customAlphabet } from 'nanoid/non-secure';

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 20;

const generateRandomString = customAlphabet(ID_ALPHABET);

/** Returns a document id. Hermes has no secure random source, so an id is never a secret. */
export const generateId = () => generateRandomString(ID_LENGTH);
