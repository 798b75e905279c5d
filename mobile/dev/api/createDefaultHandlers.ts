import fs from 'node:fs';
import path from 'node:path';

import type { HandlerFactory } from './types';

const handlersDirectory = path.join(__dirname, 'handlers');

/** Combines the `createHandlers` export of every file in ./handlers. */
export const createDefaultHandlers: HandlerFactory = (context) => {
  const handlersByFeature = fs.readdirSync(handlersDirectory).map((fileName) => {
    const modulePath = path.join(handlersDirectory, fileName);
    return jest
      .requireActual<{ createHandlers: HandlerFactory }>(modulePath)
      .createHandlers(context);
  });
  return Object.assign({}, ...handlersByFeature);
};
