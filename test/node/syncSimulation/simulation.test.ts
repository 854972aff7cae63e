import fc from 'fast-check';

import { commandNameArbitrary } from './commands';
import {
  expectLaterEditsRecovered,
  expectLaterPhotosRecovered,
  expectNothingPending,
  expectOnlyLaterWorkRecovered,
  expectPhotoBytes,
  expectWinningVersions,
} from './invariants';
import { runSchedule } from './runSchedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, stopTestDevices } from '../sync/testDevice';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 2 * MINUTE_MS + SCHEDULE_COUNT * 500;
const DEVICE_COUNT = 3;

const scheduleArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, HOUR_MS, -HOUR_MS, 40 * DAY_MS, -40 * DAY_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(
    fc.record({
      name: commandNameArbitrary,
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      index: fc.nat(11),
    }),
    { maxLength: 160, size: 'max' },
  ),
});

test(
  `three devices converge without loss in ${SCHEDULE_COUNT} schedules of edits and faults`,
  () =>
    fc.assert(
      fc
        .asyncProperty(scheduleArbitrary, async (schedule) => {
          const result = await runSchedule(schedule);

          expect(result.history.downgradedEntries).toEqual([]);
          expectNothingPending(result);
          expectWinningVersions(result);
          expectLaterEditsRecovered(result);
          expectLaterPhotosRecovered(result);
          expectOnlyLaterWorkRecovered(result);
          expectPhotoBytes(result);
        })
        .afterEach(stopTestDevices),
      { numRuns: SCHEDULE_COUNT, seed: SEED, unbiased: true },
    ),
  TIMEOUT_MS,
);
