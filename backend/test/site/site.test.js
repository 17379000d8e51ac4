import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import express from 'express';

import { site } from '../../src/site/index.js';

const directory = await mkdtemp(path.join(tmpdir(), 'madang-site-'));
await mkdir(path.join(directory, 'assets'));
await writeFile(path.join(directory, 'index.html'), '<title>Madang</title>');
await writeFile(path.join(directory, 'assets/index-1a2b.js'), '');

const handler = site.createFunction({
    site: { directory, connectOrigins: ['https://api.example'] },
});
const server = express().use(handler).listen(0, '127.0.0.1').unref();
await once(server, 'listening');

const fetchPath = (urlPath) => fetch(`http://127.0.0.1:${server.address().port}${urlPath}`);

after(() => rm(directory, { recursive: true }));

test('serves the page, and has browsers revalidate it', async () => {
    const response = await fetchPath('/');

    assert.equal(await response.text(), '<title>Madang</title>');
    assert.match(response.headers.get('cache-control'), /max-age=0/);
});

test('lets browsers cache an asset', async () => {
    const { headers } = await fetchPath('/assets/index-1a2b.js');

    assert.match(headers.get('cache-control'), /immutable/);
});

test('allows connections only to itself and connectOrigins', async () => {
    const { headers } = await fetchPath('/');

    assert.match(
        headers.get('content-security-policy'),
        /^default-src 'self';.*connect-src 'self' https:\/\/api\.example;/,
    );
});

test('responds with 404 for a missing asset', async () => {
    assert.equal((await fetchPath('/assets/missing.js')).status, 404);
});
