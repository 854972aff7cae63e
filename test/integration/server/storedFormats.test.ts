import {
  assertRefused,
  createAccount,
  readCollection,
  setUpServer,
  storeScarf,
} from './setUpServer';
import { downloadBytes, uploadBytes } from './transfers';
import { findOrCreateAccount } from '../../../functions/src/account/accounts';
import { claimEntitlement } from '../../../functions/src/premium/claimEntitlement';
import { purgeDeletedRecords } from '../../../functions/src/purge/purgeDeletedRecords';
import documentsByPath from '../../fixtures/server-documents-v1.json';

const context = setUpServer();

describe('version 1 server documents', () => {
  beforeEach(() =>
    Promise.all(
      Object.entries(documentsByPath).map(([path, data]) => context.firestore.doc(path).set(data)),
    ),
  );

  test('sign an address in to its account', async () => {
    expect(await findOrCreateAccount(context, 'ada@example.com')).toBe('user1');
  });

  test('keep a claimed purchase from another account', async () => {
    const purchase = { purchaseId: 'GPA.1', productId: 'silkfold.premium', validUntil: null };
    const purchaseVerifier = { verifyPurchase: async () => purchase };
    const otherId = await createAccount(context);

    await assertRefused(
      claimEntitlement({ ...context, purchaseVerifier }, otherId, { purchaseRef: 'purchase-1' }),
      'purchase-already-claimed',
    );
  });

  test('make the daily job delete the bytes of a purged scarf', async () => {
    const [{ keyPrefix }] = await readCollection(context, 'mediaDeletions');
    const key = `${keyPrefix}photo/full.jpg`;
    await uploadBytes(context.bucket, key);

    await purgeDeletedRecords(context);

    expect(await downloadBytes(context.bucket, key)).toBeNull();
  });

  test('make the daily job finish the deletion of an account', async () => {
    await storeScarf(context, 'user2');

    await purgeDeletedRecords(context);

    expect(await readCollection(context, 'scarves')).toEqual([]);
  });
});
