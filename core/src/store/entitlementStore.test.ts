import { createEntitlementStore } from './entitlementStore';
import { createFakeCoreServices } from '../../../test/fakes/createFakeCoreServices';
import { BackendError } from '../backend/BackendError';

const serverEntitlement = {
  isPremium: true,
  productId: 'premium',
  purchaseRef: 'ref',
  validUntil: null,
  checkedAt: 1,
};

beforeEach(() => jest.useFakeTimers());

function createDevice() {
  const server = {
    readEntitlement: jest.fn(async () => null),
    claimEntitlement: jest.fn(async () => serverEntitlement),
  };
  const services = createFakeCoreServices({ backend: { entitlements: server } });
  const store = createEntitlementStore(services);
  return { server, services, billing: services.billing.controls, getState: store.getState };
}

async function createPurchasingDevice(billingState = {}) {
  const device = createDevice();
  device.billing.setState(billingState);
  await device.getState().buyPremium();
  return device;
}

async function signIn({ getState }, userId = 'user-a') {
  getState().setSignedInUser(userId);
  await getState().syncEntitlement();
}

async function createPremiumAccountDevice() {
  const device = createDevice();
  device.server.readEntitlement.mockResolvedValueOnce(serverEntitlement);
  await signIn(device);
  return device;
}

async function getStateAfterRestart({ services }, userId = null) {
  const { getState } = createEntitlementStore(services);
  await getState().loadEntitlements();
  getState().setSignedInUser(userId);
  await getState().recheckPurchase();
  return getState();
}

describe('a purchase on this device', () => {
  it('applies to a guest without a backend request', async () => {
    const { getState, server } = await createPurchasingDevice();

    expect(getState().isPremium).toBe(true);
    expect(server.readEntitlement).not.toHaveBeenCalled();
  });

  it('applies even when the disk is full', async () => {
    const { getState, services } = createDevice();
    services.storage.isDiskFull = true;

    await getState().buyPremium();

    expect(getState().isPremium).toBe(true);
  });

  it('is honoured after a restart when the recheck fails', async () => {
    const device = await createPurchasingDevice();
    device.billing.setState({ outcome: 'offline' });

    expect(await getStateAfterRestart(device)).toMatchObject({ isPremium: true });
  });

  it('ends when the store reports a refund', async () => {
    const device = await createPurchasingDevice();
    device.billing.setState(({ purchase }) => ({ purchase: { ...purchase, isPremium: false } }));

    expect(await getStateAfterRestart(device)).toMatchObject({ isPremium: false, hasEnded: true });
  });

  it.each([
    [59_999, true],
    [60_000, false],
  ])('with 60 s of validity, after %d ms has isPremium %s', async (elapsedMs, expected) => {
    const { getState } = await createPurchasingDevice({ validityMs: 60_000 });

    jest.advanceTimersByTime(elapsedMs);

    expect(getState().isPremium).toBe(expected);
  });

  it('is claimed after sign-in', async () => {
    const device = await createPurchasingDevice();

    await signIn(device);

    expect(device.server.claimEntitlement).toHaveBeenCalledWith(
      device.billing.getState().purchase.purchaseRef,
    );
  });

  it('is claimed again 5 s after a failed claim', async () => {
    const device = await createPurchasingDevice();
    device.server.claimEntitlement.mockRejectedValueOnce(new BackendError('unreachable'));
    await signIn(device);

    await jest.advanceTimersByTimeAsync(5000);

    expect(device.getState().isOnAccount).toBe(true);
  });

  it('stays on the device when another account has claimed it', async () => {
    const device = await createPurchasingDevice();
    device.server.claimEntitlement.mockRejectedValue(new BackendError('purchase-already-claimed'));

    await signIn(device);

    expect(device.getState()).toMatchObject({
      isPremium: true,
      isOnAccount: false,
      claimRefusal: 'purchase-already-claimed',
    });
  });

  it('reports no refusal once the account has Premium from another source', async () => {
    const device = await createPurchasingDevice();
    device.server.claimEntitlement.mockRejectedValue(new BackendError('purchase-already-claimed'));
    await signIn(device);
    device.server.readEntitlement.mockResolvedValue(serverEntitlement);

    await device.getState().syncEntitlement();

    expect(device.getState()).toMatchObject({ isOnAccount: true, claimRefusal: null });
  });

  it('stays after sign-out', async () => {
    const device = await createPurchasingDevice();
    await signIn(device);

    device.getState().setSignedInUser(null);

    expect(device.getState().isPremium).toBe(true);
  });
});

describe('a refund that the store reports to a signed-in device', () => {
  async function createRefundedDevice() {
    const device = await createPurchasingDevice();
    const { purchase } = device.billing.getState();
    device.billing.setState({ purchase: { ...purchase, isPremium: false } });
    await device.getState().recheckPurchase();
    return { ...device, purchase };
  }

  it('ends Premium on the account that claimed the purchase', async () => {
    const device = await createRefundedDevice();
    device.server.readEntitlement.mockResolvedValue(device.purchase);
    device.server.claimEntitlement.mockResolvedValue({ ...device.purchase, isPremium: false });

    await signIn(device);

    expect(device.getState()).toMatchObject({ isPremium: false, hasEnded: true });
  });

  it('sends no claim when the account has a different product', async () => {
    const device = await createRefundedDevice();
    device.server.readEntitlement.mockResolvedValue({
      ...serverEntitlement,
      productId: 'operator-grant',
    });

    await signIn(device);

    expect(device.server.claimEntitlement).not.toHaveBeenCalled();
  });
});

describe('an entitlement from the account', () => {
  it('is honoured after a restart, before any request', async () => {
    expect(await getStateAfterRestart(await createPremiumAccountDevice(), 'user-a')).toMatchObject({
      isPremium: true,
    });
  });

  it('stays when a check fails', async () => {
    const { getState, server } = await createPremiumAccountDevice();
    server.readEntitlement.mockRejectedValue(new BackendError('unreachable'));

    await getState().syncEntitlement();

    expect(getState().isPremium).toBe(true);
  });

  it('ends when the server revokes it', async () => {
    const { getState, server } = await createPremiumAccountDevice();
    server.readEntitlement.mockResolvedValue({ ...serverEntitlement, isPremium: false });

    await getState().syncEntitlement();

    expect(getState().isPremium).toBe(false);
  });

  it('is removed at sign-out', async () => {
    const { getState } = await createPremiumAccountDevice();

    getState().setSignedInUser(null);

    expect(getState().isPremium).toBe(false);
  });

  it('is ignored when it arrives after another user has signed in', async () => {
    const device = createDevice();
    device.server.readEntitlement.mockResolvedValue(serverEntitlement);

    const firstSignIn = signIn(device, 'user-a');
    device.getState().setSignedInUser('user-b');
    await firstSignIn;

    expect(device.getState().isPremium).toBe(false);
  });
});
