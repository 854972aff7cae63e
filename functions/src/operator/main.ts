import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { parseCommand } from './parseCommand';
import { setPremium } from './setPremium';

/** Grants or revokes Premium with Application Default Credentials. It is not deployed. */
async function main(): Promise<void> {
  const time = Date.now();
  const { projectId, ...change } = parseCommand(process.argv.slice(2), time);
  await setPremium({ firestore: getFirestore(initializeApp({ projectId })), time }, change);

  const outcome = change.isPremium ? 'Granted Premium to' : 'Revoked Premium from';
  const expiry = change.validUntil === null ? '' : ` until ${new Date(change.validUntil).toJSON()}`;
  console.log(`${outcome} ${change.email} in project ${projectId}${expiry}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
