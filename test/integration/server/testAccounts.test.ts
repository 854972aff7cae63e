import { seedTestAccounts } from '../../../dev/backend/seedTestAccounts';
import { closeAdminApp, getAdminAuth, getAdminFirestore } from '../../runner/admin';
import { BACKEND_ADDRESS } from '../../runner/testBackend';

afterAll(closeAdminApp);

test.each([
  ['free@example.com', 12, false],
  ['premium@example.com', 16, true],
])('%s is seeded with %d scarves and isPremium %s', async (email, scarfCount, isPremium) => {
  const firestore = getAdminFirestore();
  const { uid } = await getAdminAuth().getUserByEmail(email);
  const scarves = await firestore.collection('scarves').where('ownerId', '==', uid).get();
  const entitlement = await firestore.doc(`entitlements/${uid}`).get();

  expect(scarves.size).toBe(scarfCount);
  expect(entitlement.get('isPremium') === true).toBe(isPremium);
});

test('seeding again uploads nothing', async () => {
  const writeObject = jest.fn();
  await seedTestAccounts(BACKEND_ADDRESS, { writeObject });
  expect(writeObject).not.toHaveBeenCalled();
});
