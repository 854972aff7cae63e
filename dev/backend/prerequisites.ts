import { exec } from 'node:child_process';
import { promisify } from 'node:util';

// Java is run rather than looked up, because macOS has a stub on PATH when it is not installed.
const CHECK_COMMANDS = { 'the Firebase CLI': 'command -v firebase', Java: 'java -version' };

/** Returns a message that names the programs the emulators need and PATH lacks, or null when it has all. */
export async function describeMissingPrerequisites(): Promise<string | null> {
  const missingNames: string[] = [];
  for (const [name, command] of Object.entries(CHECK_COMMANDS)) {
    await promisify(exec)(command).catch(() => missingNames.push(name));
  }
  return missingNames.length > 0
    ? `The backend needs ${missingNames.join(' and ')} on PATH; see the README.`
    : null;
}
