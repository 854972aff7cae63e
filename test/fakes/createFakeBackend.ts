import type { AuthUser, Backend } from '@silkfold/core/backend/backend';
import { BackendError } from '@silkfold/core/backend/BackendError';

import { createFakeMediaStore } from './createFakeMediaStore';
import { createFakeNetwork } from './createFakeNetwork';
import type { FakeServer } from './createFakeServer';

/**
 * One device's Backend, with the switches of createFakeNetwork. A request is named after its method;
 * media calls first send `createSignedUrls` or `deleteMedia`. The session outlasts a restart.
 */
export function createFakeBackend(server: FakeServer) {
  const network = createFakeNetwork();
  const { sendRequest } = network;
  let currentUser: AuthUser | null = null;

  function authenticateCaller() {
    if (currentUser === null) throw new BackendError('unauthenticated');
    if (!server.hasAccount(currentUser.userId)) throw new BackendError('account-deleted');
    return currentUser.userId;
  }

  /** The rules judge a request by the token that it was sent with, however late it arrives. */
  function sendRead(name: string, ownerId: string | undefined, execute: () => unknown) {
    const isOwner = currentUser !== null && currentUser.userId === ownerId;
    return sendRequest(name, () => {
      if (!isOwner) throw new BackendError('permission-denied');
      return execute();
    });
  }

  function sendWrite(name: string, ownerId: string | undefined, execute: () => unknown) {
    return sendRead(name, ownerId, () => {
      if (!server.hasAccount(ownerId)) throw new BackendError('permission-denied');
      return execute();
    });
  }

  function clearSession() {
    currentUser = null;
  }

  const backend: Backend = {
    auth: {
      requestCode: (email) => sendRequest('requestCode', () => server.requestCode(email)),
      async verifyCode(email, code) {
        currentUser = await sendRequest('verifyCode', () => server.verifyCode(email, code));
        return currentUser;
      },
      getCurrentUser: async () => currentUser,
      signOut: async () => clearSession(),
      async deleteAccount() {
        await sendRequest('deleteAccount', () => {
          authenticateCaller();
          server.deleteAccount(currentUser.email);
        });
        clearSession();
      },
    },
    remoteStore: {
      writeDocuments(batch) {
        const userId = currentUser?.userId;
        return sendWrite('writeDocuments', userId, () => server.database.writeBatch(userId, batch));
      },
      queryDocuments: (query) =>
        sendRead('queryDocuments', query.ownerId, () => server.database.queryPage(query)),
      readServerTime: (ownerId) => sendWrite('readServerTime', ownerId, server.getTime),
      hasAccount: (ownerId) => sendRead('hasAccount', ownerId, () => server.hasAccount(ownerId)),
    },
    mediaStore: createFakeMediaStore(server, { sendRequest, authenticateCaller }),
    entitlements: {
      readEntitlement: (ownerId) =>
        sendRead('readEntitlement', ownerId, () => server.entitlements.get(ownerId) ?? null),
      claimEntitlement: (purchaseRef) =>
        sendRequest('claimEntitlement', () =>
          server.claimEntitlement(authenticateCaller(), purchaseRef),
        ),
    },
  };
  return Object.assign(network, backend, { expireSession: clearSession });
}
