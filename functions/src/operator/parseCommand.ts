import { parseEmail } from '@silkfold/core/account/signInInput';
import { parseArgs } from 'node:util';

import type { PremiumChange } from './setPremium';
import { DAY_MS } from '../durations';

const USAGE = `Usage: npm run premium -- grant EMAIL --project PROJECT_ID [--until YYYY-MM-DD]
       npm run premium -- revoke EMAIL --project PROJECT_ID`;

export function parseCommand(args: string[], time: number): PremiumChange & { projectId: string } {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { project: { type: 'string' }, until: { type: 'string' }, help: { type: 'boolean' } },
  });
  const [action, emailText] = positionals;
  const isValidAction = action === 'grant' || (action === 'revoke' && values.until === undefined);
  if (values.help || !isValidAction || positionals.length !== 2 || !values.project) {
    throw new Error(USAGE);
  }

  const email = parseEmail(emailText);
  if (email === null) throw new Error(`EMAIL "${emailText}" is not an email address`);

  return {
    projectId: values.project,
    email,
    isPremium: action === 'grant',
    validUntil: values.until === undefined ? null : parseValidUntil(values.until, time),
  };
}

/** Returns the end of the UTC day `dateText`. */
function parseValidUntil(dateText: string, time: number): number {
  const date = new Date(dateText);
  // Comparing the round trip rejects dates such as 30 February, which Date moves into March.
  if (date.toJSON() !== `${dateText}T00:00:00.000Z`) {
    throw new Error(`--until "${dateText}" is not a date in the format YYYY-MM-DD`);
  }
  const validUntil = date.getTime() + DAY_MS;
  if (validUntil <= time) throw new Error(`--until "${dateText}" is in the past`);
  return validUntil;
}
