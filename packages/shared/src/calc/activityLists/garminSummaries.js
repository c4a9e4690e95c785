import {z} from 'zod';
import {wrapError} from '../../CodedError.js';
import {mapInSteps} from '../core/index.js';
import {MAX_ROW_COUNT, assertCharacterCountsInSteps, assertListLimit} from './listLimits.js';
import {buildListRow} from './listRows.js';
import {createLabelClassifier} from './sportLabels.js';

const RACE_EVENT_TYPE = 1;
const MAX_COUNTS = {',': 4_000_000, '{': 1_000_000, '[': 200_000};
const JSON_KEYS = {
  startMs: 'startTimeGmt',
  distanceM: 'distance',
  movingTimeS: 'duration',
  elevGainM: 'elevationGain',
  elevLossM: 'elevationLoss',
};

const numberSchema = z.number().nullable().catch(null);
const scaleNumber = divisor => numberSchema.transform(value => value && value / divisor);
const centimetresSchema = scaleNumber(100);
const millisecondsSchema = scaleNumber(1000);

const summarySchema = z.object({
  name: z.string().catch(''),
  activityType: z
    .union([z.string(), z.object({typeKey: z.string()}).transform(type => type.typeKey)])
    .catch(''),
  startTimeGmt: numberSchema,
  beginTimestamp: numberSchema,
  distance: centimetresSchema,
  elevationGain: centimetresSchema,
  elevationLoss: centimetresSchema,
  duration: millisecondsSchema,
  movingDuration: millisecondsSchema,
  elapsedDuration: millisecondsSchema,
  avgHr: numberSchema,
  eventTypeId: numberSchema,
  manualActivity: z.boolean().catch(false),
});

export const isGarminSummaries = text =>
  /^[\s[]*\{\s*"summarizedActivitiesExport"/.test(text.slice(0, 1000));

function* parseSummariesInSteps(text) {
  yield* assertCharacterCountsInSteps(text, MAX_COUNTS);
  try {
    return [JSON.parse(text)].flat().flatMap(part => part?.summarizedActivitiesExport ?? []);
  } catch (error) {
    throw wrapError('listDamaged', error);
  }
}

/** The rows of a `summarizedActivities.json` in Garmin's account export. */
export function* readGarminSummariesInSteps(text, {nowMs}) {
  const items = yield* parseSummariesInSteps(text);
  assertListLimit('rowCount', items.length, MAX_ROW_COUNT);
  const classifyLabel = createLabelClassifier();
  return yield* mapInSteps([...items.entries()], ([index, item]) => {
    const summary = summarySchema.safeParse(item).data ?? summarySchema.parse({});
    const label = summary.activityType;
    const {sport, isIndoor} = classifyLabel(label);
    // Only its file tells whether a multisport activity has a run in it.
    const unknownSport = label === 'multi_sport' ? null : 'other';
    const values = {
      startMs: summary.startTimeGmt ?? summary.beginTimestamp,
      distanceM: summary.distance,
      movingTimeS: summary.movingDuration || summary.duration,
      elapsedTimeS: summary.elapsedDuration,
      elevGainM: summary.elevationGain,
      elevLossM: summary.elevationLoss,
      heartRateBpm: summary.avgHr,
    };
    const flags = {
      isIndoor,
      isUnmeasured: summary.manualActivity,
      isRace: summary.eventTypeId === RACE_EVENT_TYPE,
    };
    const source = {
      rowNumber: index + 1,
      getCell: name => values[name],
      getTitle: name => JSON_KEYS[name],
    };
    return buildListRow(
      {values, label, sport: sport ?? unknownSport, name: summary.name, flags, ...source},
      nowMs,
    );
  });
}
