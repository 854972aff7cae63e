import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getRecordPath } from './testDocuments';
import { BACKEND_HOST, BACKEND_PORTS } from '../runner/testBackend';

export const OWNER_ID = 'owner';
export const OTHER_USER_ID = 'otherUser';
export const DELETED_USER_ID = 'deletedUser';

/** The clients that must have no access to the owner's documents. */
export const UNAUTHORIZED_CLIENT_NAMES = ['otherUser', 'signedOut', 'ownerWithPassword'];

/** Loads firestore.rules into a project of this suite's own. `clients` is filled before its tests. */
export function setUpRulesEnvironment() {
  const clients = {};
  let environment;

  function createClient(userId, provider = 'custom') {
    const claims = { firebase: { sign_in_provider: provider } };
    return environment.authenticatedContext(userId, claims).firestore();
  }

  function writeAsServer(documentPath, data) {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), documentPath), data),
    );
  }

  beforeAll(async () => {
    // The SDK logs a warning for every refused write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID()}`,
      firestore: {
        host: BACKEND_HOST,
        port: BACKEND_PORTS.firestore,
        rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8'),
      },
    });
    Object.assign(clients, {
      owner: createClient(OWNER_ID),
      ownerWithPassword: createClient(OWNER_ID, 'password'),
      otherUser: createClient(OTHER_USER_ID),
      deletedUser: createClient(DELETED_USER_ID),
      signedOut: environment.unauthenticatedContext().firestore(),
    });
    await writeAsServer(`accounts/${OWNER_ID}`, { email: 'owner@example.com' });
    await writeAsServer(`accounts/${OTHER_USER_ID}`, { email: 'other@example.com' });
  });

  afterAll(() => environment.cleanup());

  return { clients, writeAsServer };
}

export function writeRecord(client, collectionName, record) {
  const reference = doc(client, getRecordPath(collectionName, record));
  return setDoc(reference, { serverUpdatedAt: serverTimestamp(), ...record });
}
