import * as esbuild from 'esbuild';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import releaseConfig from '../../../firebase.json';
import functionsManifest from '../../../functions/package.json';
import {
  DEV_SIGN_IN_HASH_KEY,
  getBucketConfig,
  LOOPBACK_HOST,
  PROJECT_DIRECTORY,
  type BackendConfig,
} from '../config';

/**
 * Writes a Firebase project for the dev entry, and returns its directory. It is generated because
 * the CLI reads hosts, ports and secrets only from files, and they differ between dev, LAN and tests.
 */
export async function writeEmulatorProject(config: BackendConfig): Promise<string> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dev/functions/dist', config.name);
  const functionsDirectory = path.join(outputDirectory, releaseConfig.functions.source);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(functionsDirectory, { recursive: true });

  await writeJson(path.join(outputDirectory, 'firebase.json'), createFirebaseConfig(config));
  // Without a name, so that Metro and Jest do not take it for the functions workspace.
  const { main, dependencies } = functionsManifest;
  await writeJson(path.join(functionsDirectory, 'package.json'), { main, dependencies });
  await writeParameters(functionsDirectory, config);
  await bundleFunctions(path.join(functionsDirectory, main), config);
  return outputDirectory;
}

function createFirebaseConfig({ bindHost, ports }: BackendConfig): object {
  const { source, runtime } = releaseConfig.functions;
  return {
    functions: { source, runtime },
    firestore: { rules: path.join(PROJECT_DIRECTORY, releaseConfig.firestore.rules) },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      eventarc: { port: ports.eventarc },
      tasks: { port: ports.tasks },
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
}

async function writeParameters(functionsDirectory: string, config: BackendConfig): Promise<void> {
  const bucket = getBucketConfig(config);
  await writeDotenv(path.join(functionsDirectory, '.env.local'), {
    MAIL_FROM: 'Silkfold <hello@silkfold.example>',
    BUCKET_URL: bucket.url,
    BUCKET_REGION: bucket.region,
    BUCKET_ACCESS_KEY_ID: bucket.accessKeyId,
  });
  await writeDotenv(path.join(functionsDirectory, '.secret.local'), {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${config.ports.smtp}`,
    SIGN_IN_HASH_KEY: DEV_SIGN_IN_HASH_KEY,
    BUCKET_SECRET_ACCESS_KEY: bucket.secretAccessKey,
  });
}

/** The dev backend's bundle is rebuilt on every change, which makes the emulator reload it. */
async function bundleFunctions(outfile: string, { name }: BackendConfig): Promise<void> {
  const options: esbuild.BuildOptions = {
    entryPoints: [path.join(PROJECT_DIRECTORY, 'dev/functions/index.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
  };
  await esbuild.build(options);
  if (name === 'dev') await (await esbuild.context(options)).watch();
}

function writeJson(filePath: string, value: object): Promise<void> {
  return writeFile(filePath, JSON.stringify(value, null, 2));
}

function writeDotenv(filePath: string, variables: Record<string, string>): Promise<void> {
  const lines = Object.entries(variables).map(([name, value]) => `${name}="${value}"\n`);
  return writeFile(filePath, lines.join(''));
}
