import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const SECRETS_FILE = new URL('../functions/.secret.local', import.meta.url);

/** The Functions emulator reads the same file in place of Secret Manager. */
export const SANDBOX_SECRET = parseEnv(readFileSync(SECRETS_FILE, 'utf8')).PAYMENT_SECRET;
