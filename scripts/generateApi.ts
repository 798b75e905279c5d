/** Writes backend/openapi.yaml from the server, and the app's endpoints and types from that file. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { load } from 'js-yaml';
import type { OpenAPIV3 } from 'openapi-types';

import { artifactsDirectory, backendDirectory, mobileDirectory } from './environment';
import { runManageCommand } from './python';

const SCHEMA_FILE_NAME = 'openapi.yaml';
const outputFile = path.join(mobileDirectory, 'src/lib/api/generated.ts');

/**
 * The generator names a request body argument after its schema, and `body` when the schema has no
 * name. Wrapping each reference in `allOf` gives every endpoint the argument `body`.
 */
function anonymizeRequestBodies(document: OpenAPIV3.Document): void {
  for (const pathItem of Object.values(document.paths)) {
    for (const operation of [pathItem?.post, pathItem?.put, pathItem?.patch]) {
      if (!operation?.requestBody || !('content' in operation.requestBody)) continue;
      for (const mediaType of Object.values(operation.requestBody.content)) {
        if (mediaType.schema) mediaType.schema = { allOf: [mediaType.schema] };
      }
    }
  }
}

async function generateApi(): Promise<void> {
  runManageCommand(['spectacular', '--file', SCHEMA_FILE_NAME, '--fail-on-warn']);
  const schemaText = fs.readFileSync(path.join(backendDirectory, SCHEMA_FILE_NAME), 'utf8');
  const document = load(schemaText) as OpenAPIV3.Document;
  anonymizeRequestBodies(document);

  const schemaFile = path.join(artifactsDirectory, 'openapi.json');
  fs.mkdirSync(artifactsDirectory, { recursive: true });
  fs.writeFileSync(schemaFile, JSON.stringify(document));
  await generateEndpoints({
    schemaFile,
    outputFile,
    // Relative to the working directory; an absolute path would be written into the output.
    apiFile: './mobile/src/lib/api/baseApi.ts',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    encodePathParams: true,
    mergeReadWriteOnly: true,
    useUnknown: true,
  });

  const schemaHash = createHash('sha256').update(schemaText).digest('hex').slice(0, 8);
  const source = [
    '// Generated from backend/openapi.yaml by `npm run generate:api`. Do not edit.',
    fs.readFileSync(outputFile, 'utf8').trimEnd(),
    `export const API_SCHEMA_VERSION = 0x${schemaHash};\n`,
  ];
  fs.writeFileSync(outputFile, source.join('\n'));
}

void generateApi();
