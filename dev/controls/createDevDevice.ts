import { createStores } from '@silkfold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyDevSwitches } from './applyDevSwitches';
import { devSwitches } from './devSwitches';
import type { AppServices } from '../../src/services/services';
import { createFakeBilling, type FakeBillingState } from '../billing/createFakeBilling';
import { generateScarves } from '../data/generateScarves';
import { SAMPLE_SCARVES, type SeedScarf } from '../data/sampleScarves';
import { storeSeedScarves } from '../data/storeSeedScarves';

const BILLING_LATENCY_MS = 400;

/** The services that the dev entry passes to App, and the operations behind the dev controls. */
export interface DevDevice {
  services: AppServices;
  switches: typeof devSwitches;
  billing: StoreApi<FakeBillingState>;
  /** App is mounted while `isRunning`, with `launchCount` as its key. */
  lifecycle: StoreApi<{ isRunning: boolean; launchCount: number }>;
  addScarves(scarves: readonly SeedScarf[]): Promise<void>;
  addSampleScarves(count?: number): Promise<void>;
  addGeneratedScarves(count: number): Promise<void>;
  buyPremium(): Promise<void>;
  refundPremium(): Promise<void>;
  restartApp(): Promise<void>;
  resetDevice(): Promise<void>;
}

export function createDevDevice(baseServices: AppServices): DevDevice {
  const billing = createFakeBilling(baseServices.createId);
  billing.controls.setState({ latencyMs: BILLING_LATENCY_MS });
  const services = applyDevSwitches({ ...baseServices, billing });
  const lifecycle = createStore(() => ({ isRunning: true, launchCount: 0 }));

  async function restartApp(runWhileStopped?: () => Promise<void>): Promise<void> {
    lifecycle.setState({ isRunning: false });
    try {
      await runWhileStopped?.();
    } finally {
      lifecycle.setState(({ launchCount }) => ({ isRunning: true, launchCount: launchCount + 1 }));
    }
  }

  function addScarves(scarves: readonly SeedScarf[]): Promise<void> {
    return restartApp(() => storeSeedScarves(services, scarves));
  }

  async function eraseDevice(): Promise<void> {
    const { storage, photoFiles, backend } = baseServices;
    await backend?.auth.signOut();
    const keys = (await storage.getItemsByPrefix('')).map((item) => item.key);
    if (keys.length > 0) await storage.removeItems(keys);
    await Promise.all(
      (await photoFiles.listFileNames()).map((fileName) => photoFiles.deleteFile(fileName)),
    );
  }

  return {
    services,
    switches: devSwitches,
    billing: billing.controls,
    lifecycle,
    addScarves,
    addSampleScarves: (count) => addScarves(SAMPLE_SCARVES.slice(0, count)),
    addGeneratedScarves: (count) => addScarves(generateScarves(count)),
    buyPremium: () => restartApp(createStores(services).entitlement.getState().buyPremium),
    refundPremium() {
      billing.controls.setState(({ purchase }) => ({
        purchase: purchase && { ...purchase, isPremium: false },
      }));
      return restartApp();
    },
    restartApp: () => restartApp(),
    resetDevice: () => restartApp(eraseDevice),
  };
}
