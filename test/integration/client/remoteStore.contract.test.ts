import { setTimeout } from 'node:timers/promises';

import {
  BACKEND_IMPLEMENTATIONS,
  createSignedInBackend,
  createTestDocuments,
  expectRefusal,
} from './backendImplementations';

describe.each(BACKEND_IMPLEMENTATIONS)('RemoteStore of $name', (implementation) => {
  let remoteStore, userId;
  beforeEach(async () => {
    ({ remoteStore, userId } = await createSignedInBackend(implementation));
  });

  const createScarf = (overrides) => createTestDocuments(userId, overrides).scarf;
  const writeScarves = (...scarves) => remoteStore.writeDocuments({ scarves, photos: [] });
  const queryPage = (overrides) =>
    remoteStore.queryDocuments({
      collection: 'scarves',
      ownerId: userId,
      minServerTime: 0,
      limit: 10,
      pageToken: null,
      ...overrides,
    });

  it('returns documents exactly as they were written', async () => {
    const fields = {
      designName: 'Fête, "Été" 桜 🧣',
      notes: 'One\nTwo',
      priceMinor: 0,
      currency: 'EUR',
    };
    const { scarf, photo } = createTestDocuments(userId, fields);

    await remoteStore.writeDocuments({ scarves: [scarf], photos: [photo] });

    expect(await queryPage()).toEqual({ documents: [scarf], nextPageToken: null });
    expect(await queryPage({ collection: 'photos' })).toEqual({
      documents: [photo],
      nextPageToken: null,
    });
  });

  it('pages by server time and then id, across documents that share a timestamp', async () => {
    const scarves = Array.from({ length: 4 }, () => createScarf()).sort((left, right) =>
      left.id.localeCompare(right.id),
    );
    await writeScarves(scarves[3], scarves[2], scarves[1]);
    await setTimeout(5);
    await writeScarves(scarves[0]);

    const firstPage = await queryPage({ limit: 2 });
    const secondPage = await queryPage({ limit: 2, pageToken: firstPage.nextPageToken });
    const thirdPage = await queryPage({ limit: 2, pageToken: secondPage.nextPageToken });

    expect(firstPage.documents).toEqual([scarves[1], scarves[2]]);
    expect(secondPage.documents).toEqual([scarves[3], scarves[0]]);
    expect(thirdPage).toEqual({ documents: [], nextPageToken: null });
  });

  it('matches only what was written since readServerTime, whatever its updatedAt', async () => {
    const lateScarf = createScarf({ updatedAt: 1 });
    await writeScarves(createScarf());
    await setTimeout(5);
    const minServerTime = await remoteStore.readServerTime(userId);

    await writeScarves(lateScarf);

    expect((await queryPage({ minServerTime })).documents).toEqual([lateScarf]);
  });

  it('accepts the same version twice', async () => {
    const scarf = createScarf();
    await writeScarves(scarf);

    await writeScarves(scarf);

    expect((await queryPage()).documents).toEqual([scarf]);
  });

  it('writes nothing of a batch that holds an older version', async () => {
    const scarf = createScarf();
    await writeScarves(scarf);

    await expectRefusal(
      writeScarves(createScarf(), { ...scarf, updatedAt: scarf.updatedAt - 1 }),
      'permission-denied',
    );

    expect((await queryPage()).documents).toEqual([scarf]);
  });

  it('refuses to read or write for another owner', async () => {
    await expectRefusal(queryPage({ ownerId: 'other' }), 'permission-denied');
    await expectRefusal(writeScarves(createTestDocuments('other').scarf), 'permission-denied');
  });

  it('refuses a read without a session', async () => {
    await expectRefusal(
      implementation.createBackend().remoteStore.hasAccount(userId),
      'permission-denied',
    );
  });
});
