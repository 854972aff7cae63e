import { IDLE_ACTIVITY } from './syncActivity';
import { getScarfSyncStatus, getSyncStatus } from './syncStatus';

const TIME_CONTEXT = { time: new Date(2026, 0, 5, 12).getTime(), locale: 'en-GB' };
const SIGNED_IN = { session: { userId: 'user1' }, signOutReason: null, ownerConflict: null };
const SYNCED = {
  ...IDLE_ACTIVITY,
  lastSyncAt: new Date(2026, 0, 5, 9, 40).getTime(),
  unsyncedScarfCount: 0,
};

describe('getSyncStatus', () => {
  test.each([
    ['On this device', 'local', {}],
    ['Sign in again', 'attention', { signOutReason: 'expired' }],
    ['Account deleted', 'attention', { signOutReason: 'account-deleted' }],
    ['Finish signing in', 'attention', { ownerConflict: { scarfCount: 1 } }],
  ])('returns "%s" without a session', (text, tone, account) => {
    const status = getSyncStatus({ ...SIGNED_IN, session: null, ...account }, SYNCED, TIME_CONTEXT);

    expect(status).toEqual({ text, tone });
  });

  test.each([
    ['Synced 9:40', 'synced', {}],
    ['Synced yesterday', 'synced', { lastSyncAt: new Date(2026, 0, 4, 23).getTime() }],
    ['Synced 3 Jan', 'synced', { lastSyncAt: new Date(2026, 0, 3, 23).getTime() }],
    ['Waiting to sync', 'syncing', { unsyncedScarfCount: 1 }],
    ['Syncing…', 'syncing', { isSyncingRecords: true }],
    [
      'Photos 12 of 28',
      'syncing',
      { progress: { step: 'upload', completedCount: 12, totalCount: 28 } },
    ],
    [
      'Scarves 26 of 5,000',
      'syncing',
      { progress: { step: 'push', completedCount: 26, totalCount: 5000 } },
    ],
    [
      'Syncing 600 scarves',
      'syncing',
      { progress: { step: 'pull', completedCount: 600, totalCount: null } },
    ],
    [
      'Offline — changes saved on this device',
      'offline',
      { failure: 'offline', isSyncingRecords: true },
    ],
    ['Offline — changes saved on this device', 'offline', { failure: 'refused' }],
    ['Update to sync', 'attention', { failure: 'update-required' }],
  ])('returns "%s" with tone %s for %j', (text, tone, sync) => {
    expect(getSyncStatus(SIGNED_IN, { ...SYNCED, ...sync }, TIME_CONTEXT)).toEqual({ text, tone });
  });
});

describe('getScarfSyncStatus', () => {
  function createEntry(syncState, uploadState) {
    const photo = { syncState: 'synced', uploadState, deletedAt: null, fileName: 'photo.jpg' };
    return { scarf: { syncState }, photos: [photo] };
  }

  test.each([
    ['synced', 'uploaded', 'Synced', 'synced'],
    ['pending', 'uploaded', 'Waiting to sync', 'syncing'],
    ['synced', 'uploading', 'Uploading photos', 'syncing'],
    ['synced', 'failed', '1 photo didn’t upload', 'attention'],
    ['error', 'local', 'Couldn’t sync', 'attention'],
  ])('describes syncState %s and uploadState %s as "%s"', (syncState, uploadState, text, tone) => {
    expect(getScarfSyncStatus(createEntry(syncState, uploadState), true)).toEqual({ text, tone });
  });

  test('returns "On this device" without a session', () => {
    expect(getScarfSyncStatus(createEntry('synced', 'uploaded'), false).text).toBe(
      'On this device',
    );
  });
});
