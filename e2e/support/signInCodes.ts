import fs from 'node:fs';
import path from 'node:path';

import { mailDirectory } from './settings';

/** Returns the newest code that the server mailed to the SMS gateway for `phone` (E.164). */
export function readSignInCode(phone: string): string {
  const subscriberNumber = phone.replace('+92', '');
  const message = fs
    .readdirSync(mailDirectory)
    .sort() // The file names start with a timestamp.
    .map((fileName) => fs.readFileSync(path.join(mailDirectory, fileName), 'utf8'))
    .findLast((text) => text.includes(subscriberNumber));
  const code = message?.match(/code is (\d{6})/)?.[1];
  if (!code) throw new Error(`${mailDirectory} has no sign-in code for ${phone}.`);
  return code;
}
