import {afterAll, vi} from 'vitest';
import {launchedPhones} from './launchedPhones.js';

// The next test file can run in this worker, with the same modules.
afterAll(async () => {
  vi.useRealTimers();
  await Promise.all(launchedPhones.splice(0).map(phone => phone.stopApp()));
  vi.restoreAllMocks().unstubAllEnvs().unstubAllGlobals();
});
