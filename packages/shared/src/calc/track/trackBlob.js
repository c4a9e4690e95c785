import {z} from 'zod';
import {runSteps} from '../core/index.js';
import {
  assertBlobIntact,
  decodeSeries,
  encodeSeries,
  encodedSeriesSchema,
  parseBlob,
  serializeBlob,
} from '../course/blobFormat.js';
import {normalizeSegmentStarts} from './pointList.js';
import {SERIES_NAMES, mapSeriesInSteps} from './series.js';

const pointsSchema = z.object({
  ...Object.fromEntries(SERIES_NAMES.map(name => [name, encodedSeriesSchema.nullish()])),
  timesMs: encodedSeriesSchema,
  distancesM: encodedSeriesSchema,
  segmentStarts: z.array(z.int()),
});

const trackSchema = pointsSchema.extend({
  omittedParts: z
    .array(z.object({reason: z.string(), index: z.int().nonnegative(), points: pointsSchema}))
    .default([]),
});

function* encodePointsInSteps(points) {
  return {...(yield* mapSeriesInSteps(points, encodeSeries)), segmentStarts: points.segmentStarts};
}

function* decodePointsInSteps(content) {
  const pointCount = content.timesMs.length;
  assertBlobIntact(!content.lats === !content.lons, 'only one of lats and lons is present');
  const series = yield* mapSeriesInSteps(content, (deltas, name) => {
    assertBlobIntact(deltas.length === pointCount, `${name} does not have ${pointCount} values`);
    return decodeSeries(deltas, name);
  });
  const segmentStarts = normalizeSegmentStarts(content.segmentStarts, pointCount);
  return {...series, segmentStarts, omittedParts: []};
}

export function* encodeTrackInSteps(track) {
  const omittedParts = [];
  for (const part of track.omittedParts) {
    omittedParts.push({...part, points: yield* encodePointsInSteps(part.points)});
  }
  return serializeBlob({...(yield* encodePointsInSteps(track)), omittedParts});
}

/** The text of an `activity.track` blob. It keeps every point. */
export const encodeTrack = track => runSteps(encodeTrackInSteps(track));

export function* decodeTrackInSteps(text) {
  const content = parseBlob(text, trackSchema);
  yield;
  const track = yield* decodePointsInSteps(content);
  for (const part of content.omittedParts) {
    const points = yield* decodePointsInSteps(part.points);
    assertBlobIntact(
      points.timesMs.length > 1 &&
        part.index >= (track.omittedParts.at(-1)?.index ?? 0) &&
        part.index <= track.timesMs.length &&
        SERIES_NAMES.every(name => !points[name] === !track[name]),
      `the omitted part at index ${part.index} does not fit the track`,
    );
    track.omittedParts.push({...part, points});
  }
  return track;
}

/** Throws `blobUnreadable` if `text` is damaged. */
export const decodeTrack = text => runSteps(decodeTrackInSteps(text));
