/** The routes of backend/openapi.yaml, for the in-memory API and the e2e tests. */
import fs from 'node:fs';
import path from 'node:path';

import { load } from 'js-yaml';

export interface Operation {
  name: string;
  method: string;
  /** Such as `/tours/{tourId}`. */
  pathTemplate: string;
}

export const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

const schemaFile = path.resolve(__dirname, '../../../backend/openapi.yaml');
const { paths } = load(fs.readFileSync(schemaFile, 'utf8')) as {
  paths: Record<string, Record<string, { operationId: string }>>;
};

export const operations: Operation[] = Object.entries(paths)
  .flatMap(([pathTemplate, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId }]) => ({
      name: operationId,
      method,
      pathTemplate,
    })),
  )
  // A literal path such as `/tours/mine` takes precedence over `/tours/{tourId}`.
  .sort((a, b) => a.pathTemplate.split('{').length - b.pathTemplate.split('{').length);
