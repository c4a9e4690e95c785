import path from 'node:path';
import express from 'express';
import helmet from 'helmet';

const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../web/dist');

// Helmet's default policy upgrades every request to HTTPS, which breaks a plain-HTTP PUBLIC_URL.
function createContentSecurityPolicy({publicUrl, mapboxPublicToken}) {
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      workerSrc: ["'self'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'", 'data:', ...(mapboxPublicToken ? ['https://api.mapbox.com'] : [])],
      // Older Safari versions do not match WebSocket URLs against 'self'.
      connectSrc: ["'self'", new URL(publicUrl).origin.replace(/^http/, 'ws')],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  });
}

/** Serves the built pages, which browsers revalidate, and their content-hashed, immutable assets. */
export function createWebPagesRouter({config}) {
  const assetDirectory = path.join(WEB_BUILD_DIRECTORY, 'assets');
  return express
    .Router()
    .use(createContentSecurityPolicy(config))
    .use(
      '/assets',
      express.static(assetDirectory, {immutable: true, maxAge: '1y', redirect: false}),
    )
    .use(express.static(WEB_BUILD_DIRECTORY, {extensions: ['html'], redirect: false}));
}
