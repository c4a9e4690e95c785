import {z} from 'zod';
import {CodedError, wrapError} from '../../CodedError.js';
import {mapInSteps} from '../core/index.js';
import {buildListRow} from './listRows.js';
import {createLabelClassifier} from './sportLabels.js';

const RACE_EVENT_TYPE = 1;
// JSON.parse cannot be bounded, and `[{},{},…]` takes 20 times its size. A real list has far fewer of each.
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
  for (const [character, maxCount] of Object.entries(MAX_COUNTS)) {
    let count = 0;
    for (
      let index = text.indexOf(character);
      index >= 0;
      index = text.indexOf(character, index + 1)
    ) {
      if (++count > maxCount) {
        throw new CodedError('listTooLarge', `The JSON has more than ${maxCount} "${character}".`);
      }
      if (count % 50_000 === 0) yield;
    }
  }
  try {
    return [JSON.parse(text)].flat().flatMap(part => part?.summarizedActivitiesExport ?? []);
  } catch (error) {
    throw wrapError('listDamaged', error);
  }
}

/** The rows of a `summarizedActivities.json` in Garmin's account export. */
export function* readGarminSummariesInSteps(text, {nowMs, maxRowCount}) {
  const items = yield* parseSummariesInSteps(text);
  if (items.length > maxRowCount) {
    throw new CodedError('listTooLarge', `The list has more than ${maxRowCount} rows.`);
  }
  const classifyLabel = createLabelClassifier();
  return yield* mapInSteps([...items.entries()], ([index, item]) => {
    const summary = summarySchema.safeParse(item).data ?? summarySchema.parse({});
    const label = summary.activityType;
    const {sport, isIndoor} = classifyLabel(label);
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
      {values, label, sport: sport ?? 'other', name: summary.name, flags, ...source},
      nowMs,
    );
  });
}
