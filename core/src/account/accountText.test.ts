import { getOwnerConflictText } from './accountText';

const CONFLICT = {
  email: 'grace@example.com',
  previousEmail: 'ada@example.com',
  scarfCount: 16,
  deletedScarfCount: 1,
  unsyncedScarfCount: 0,
  missingPhotoCount: 0,
};

test.each([
  ['message', 'This phone holds 16 scarves from ada@example.com.', {}],
  [
    'message',
    '1 recently deleted scarf from an earlier account.',
    { scarfCount: 0, previousEmail: null },
  ],
  ['addDescription', '3 photographs were never downloaded', { missingPhotoCount: 3 }],
  ['removeMessage', 'stays with ada@example.com unless that account has been deleted', {}],
  ['removeMessage', 'This can’t be undone', { scarfCount: 0, previousEmail: null }],
  ['removeMessage', '1 scarf has changes that are saved nowhere else', { unsyncedScarfCount: 1 }],
])('getOwnerConflictText gives a %s with "%s"', (property, expectedText, overrides) => {
  expect(getOwnerConflictText({ ...CONFLICT, ...overrides }, 'phone')[property]).toContain(
    expectedText,
  );
});
