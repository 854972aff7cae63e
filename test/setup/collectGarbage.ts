import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

// V8 lets the modules of finished suites accumulate. Jest 29 gives a worker a fixed 500 ms to exit,
// which is too short to release a heap of that size, and then reports the delay as a leak.
afterAll(() => collectGarbage());
