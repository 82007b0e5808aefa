import {writeFile} from 'node:fs/promises';

import {format, resolveConfig} from 'prettier';

import {buildOpenApiDocument, DOCUMENT_PATH} from './buildDocument';

async function writeDocument(): Promise<void> {
  const text = await format(JSON.stringify(buildOpenApiDocument()), {
    ...(await resolveConfig(DOCUMENT_PATH)),
    filepath: DOCUMENT_PATH,
  });
  await writeFile(DOCUMENT_PATH, text);
}

void writeDocument();
