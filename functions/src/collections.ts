export const COLLECTIONS = {
  // Written by the owner.
  scarves: 'scarves',
  photos: 'photos',
  syncClocks: 'syncClocks',
  // Read by the owner.
  accounts: 'accounts',
  entitlements: 'entitlements',
  // Inaccessible to clients.
  signInStates: 'signInStates',
  rateLimits: 'rateLimits',
  purchases: 'purchases',
  mediaDeletions: 'mediaDeletions',
  accountDeletions: 'accountDeletions',
} as const;
