import {expect, test} from 'vitest';
import {buildGpx, buildLinePoints} from '../../../../../test/builders/gpx.js';
import {
  buildGpxDocumentInSteps,
  decodeTrackInSteps,
  encodeTrackInSteps,
  listActivitySplitsInSteps,
  parseActivitiesInSteps,
  parseCoursesInSteps,
  summarizeTrackInSteps,
} from '../../index.js';

/** Returns the result of `steps`, after checking their count and that their fractions rise from 0 to 1. */
function runCheckedSteps(steps, minStepCount) {
  const fractions = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) fractions.push(step.value);
  expect(fractions.length).toBeGreaterThanOrEqual(minStepCount);
  const bounded = [0, ...fractions.filter(fraction => fraction !== undefined), 1];
  expect(bounded).toEqual([...bounded].sort((left, right) => left - right));
  return step.value;
}

test('a track of many steps reports rising progress and keeps every point from import to export', () => {
  // 40 km at 2 m/s and 1 Hz. The second segment repeats the last point of the first.
  const points = buildLinePoints({
    distanceM: 40_000,
    elevGainM: 800,
    stepM: 2,
    startMs: Date.UTC(2026, 4, 1),
    durationS: 20_000,
  });
  const encodeText = text => new TextEncoder().encode(text);
  const bytes = encodeText(buildGpx({segments: [points.slice(0, 9001), points.slice(9000)]}));

  expect(runCheckedSteps(parseCoursesInSteps(bytes), 20)[0].distanceM).toBeCloseTo(40_000, 0);
  const parseTrack = content =>
    runCheckedSteps(parseActivitiesInSteps(content, {nowMs: Date.UTC(2027, 0)}), 20).activities[0]
      .track;
  const track = parseTrack(bytes);
  expect(runCheckedSteps(summarizeTrackInSteps(track), 4)).toMatchObject({
    distanceM: 40_000,
    movingTimeS: 20_000,
    elevGainM: 800,
  });
  const splits = runCheckedSteps(listActivitySplitsInSteps(track, 'km'), 3);
  expect(splits.map(split => Math.round(split.paceSPerKm))).toEqual(Array(40).fill(500));

  const storedTrack = runCheckedSteps(
    decodeTrackInSteps(runCheckedSteps(encodeTrackInSteps(track), 5)),
    5,
  );
  const exportedText = runCheckedSteps(buildGpxDocumentInSteps(storedTrack), 10);
  const exported = parseTrack(encodeText(exportedText));
  expect(exported.segmentStarts).toEqual([0, 9001]);
  expect(exported.timesMs).toHaveLength(20_002);
  expect(exported.timesMs).toEqual(track.timesMs);
});
