import { applyPermissionSwitches } from './applyPermissionSwitches';
import { devSwitches, type DevSwitchName } from './devSwitches';
import type { AppServices } from '../../src/services/services';

/** Returns `services` with the faults of devSwitches injected. */
export function applyDevSwitches(services: AppServices): AppServices {
  const { storage, photoFiles, appEvents } = services;
  return {
    ...services,
    storage: {
      ...storage,
      setItems: failWhen('isDiskFull', storage.setItems),
      getItemsByPrefix: failWhen('isStorageUnavailable', storage.getItemsByPrefix),
    },
    photoFiles: { ...photoFiles, writeFile: failWhen('isDiskFull', photoFiles.writeFile) },
    photoPermissions: applyPermissionSwitches(services.photoPermissions),
    appEvents: {
      subscribeToResume(listener) {
        const unsubscribeFromDevice = appEvents.subscribeToResume(listener);
        const unsubscribeFromSwitches = devSwitches.subscribe((switches, previousSwitches) => {
          if (previousSwitches.isOffline && !switches.isOffline) listener();
        });
        return () => {
          unsubscribeFromDevice();
          unsubscribeFromSwitches();
        };
      },
    },
  };
}

function failWhen<Arguments extends unknown[], Result>(
  switchName: DevSwitchName,
  operation: (...values: Arguments) => Promise<Result>,
): (...values: Arguments) => Promise<Result> {
  return async (...values) => {
    if (devSwitches.getState()[switchName])
      throw new Error(`Simulated failure: ${switchName} is true`);
    return operation(...values);
  };
}
