import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { DIRECTORIES } from '../../src/constants/storage';
import { createNodeFiles } from './nodeFiles';
import { createNodeSqlite } from './nodeSqlite';

export const createTemporaryDirectory = () => fs.mkdtempSync(path.join(os.tmpdir(), 'curiary-'));

export const removeDirectory = (directory) => fs.rmSync(directory, { recursive: true, force: true });

/** The part of the device that services use, for tests, benchmarks and the convert script. */
export const createNodeDevice = ({ rootDirectory, locale = 'en-US' }) => {
  const files = createNodeFiles(rootDirectory);
  const createCacheUri = () => files.getUri(DIRECTORIES.TRANSFER, randomUUID());

  return {
    sqlite: createNodeSqlite(path.join(rootDirectory, 'curiary.db')),
    files,
    createUuid: () => randomUUID(),
    getLocale: () => ({ languageTag: locale, regionCode: new Intl.Locale(locale).region ?? null }),

    // Node has no image codec and no renderer: the "resized" image is a copy, and the "PDF" holds the HTML.
    imageResizer: {
      resizeImage: async (sourceUri) => {
        const uri = createCacheUri();
        fs.copyFileSync(sourceUri, uri);
        return uri;
      },
    },
    printing: {
      createPdf: async ({ html }) => {
        const uri = createCacheUri();
        fs.writeFileSync(uri, html);
        return uri;
      },
    },
  };
};
