import path from 'node:path';

import { FUNCTIONS_REGION } from '@madang/domain/config';
import compression from 'compression';
import express from 'express';
import { onRequest } from 'firebase-functions/https';
import helmet from 'helmet';
import once from 'lodash/once.js';

const createSiteApp = ({ directory, connectOrigins }) => {
    const directives = {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        connectSrc: ["'self'", ...connectOrigins],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        // Mantine writes its theme to a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // read-excel-file decompresses a large workbook in a worker.
        workerSrc: ['blob:'],
    };
    // The function does not see its own path prefix, so a redirect would leave the site.
    const pageOptions = { redirect: false };
    // An asset's file name contains the hash of its content.
    const assetOptions = { ...pageOptions, immutable: true, maxAge: '1y' };

    return express()
        .use(helmet({ contentSecurityPolicy: { useDefaults: false, directives } }))
        .use(compression())
        .use('/assets', express.static(path.join(directory, 'assets'), assetOptions))
        .use(express.static(directory, pageOptions));
};

/** Serves the built web service. The entry point hands in `site: { directory, connectOrigins }`. */
export const site = {
    createFunction: (dependencies) => {
        const getApp = once(() => createSiteApp(dependencies.site));
        return onRequest({ region: FUNCTIONS_REGION }, (request, response) =>
            getApp()(request, response),
        );
    },
};
