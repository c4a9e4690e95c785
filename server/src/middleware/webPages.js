import path from 'node:path';
import express from 'express';

const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../web/dist');

export function createWebPagesRouter() {
  return express.static(WEB_BUILD_DIRECTORY, {extensions: ['html']});
}
