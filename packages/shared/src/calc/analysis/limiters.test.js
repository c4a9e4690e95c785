import {expect, test} from 'vitest';
import {explainAbandon, selectAdvice} from './limiters.js';

test.each([
  [4000, 'underTraining', ['buildUp', 'fastStart', 'descending']],
  [12_000, 'fastStart', ['fastStart', 'descending']],
])('a DNF at 18 km after a longest run of %i m has the limiter %s', (peakLongRunM, code, codes) => {
  const findings = {
    hasSplits: true,
    distanceM: 18_000,
    buildUp: {isShort: true, peakLongRunM, requiredLongRunM: 18_000},
    limiters: [
      {code: 'fastStart', costS: 800},
      {code: 'descending', costS: 700},
    ],
  };
  const abandon = explainAbandon({dnfReason: null}, findings);
  expect(abandon.code).toBe(code);
  expect(selectAdvice({...findings, abandon}).map(item => item.code)).toEqual(codes);
});
