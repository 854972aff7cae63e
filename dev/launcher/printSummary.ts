import path from 'node:path';

import { LOOPBACK_HOST, PROJECT_DIRECTORY } from '../backend/config';
import type { RunningEmulators } from '../backend/emulators/startEmulators';
import { DEV_PORTS, METRO_PORT, WEBSITE_PORT } from '../backend/ports';
import { TEST_ACCOUNTS } from '../backend/seedTestAccounts';

const LABEL_WIDTH = 22;

export function printClientSummary(host: string): void {
  printSection('Silkfold', {
    'App in a browser': `http://${host}:${METRO_PORT}`,
    'App in Expo Go': `exp://${host}:${METRO_PORT}`,
    // The website needs a secure context, which plain HTTP is only on loopback.
    Website: `http://${LOOPBACK_HOST}:${WEBSITE_PORT}`,
  });
}

export function printBackendSummary(host: string, { logFilePath }: RunningEmulators): void {
  printSection('Backend', {
    Inbox: `http://${host}:${DEV_PORTS.inbox}`,
    Auth: `${host}:${DEV_PORTS.auth}`,
    Firestore: `${host}:${DEV_PORTS.firestore}`,
    Functions: `${host}:${DEV_PORTS.functions}`,
    Bucket: `${host}:${DEV_PORTS.bucket}`,
    'Emulator log': path.relative(PROJECT_DIRECTORY, logFilePath),
  });
  const logins = TEST_ACCOUNTS.map(({ email, isPremium, scarfCount }) => [
    email,
    `${isPremium ? 'Premium' : 'Free'}, ${scarfCount} scarves`,
  ]);
  printSection('Test logins (each code appears here and in the inbox)', Object.fromEntries(logins));
}

function printSection(title: string, valuesByLabel: Record<string, string>): void {
  const lines = Object.entries(valuesByLabel).map(
    ([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`,
  );
  console.log(['', title, ...lines].join('\n'));
}
