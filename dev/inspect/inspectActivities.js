import {parseActivities} from '@ridgepace/shared';
import {readFileBytes} from '../../app/src/lib/readFileBytes.js';
import {openLocalFile} from './openLocalFile.js';

function describeActivity({fields: {trackPolyline, ...fields}, correctedStartAt}) {
  return {...fields, ...(correctedStartAt && {correctedStartAt})};
}

/** The app imports a planned route only if the runner confirms it, so those are listed apart. */
export async function inspectActivities({filePath}) {
  const bytes = await readFileBytes(await openLocalFile(filePath));
  const {activities, skipped} = parseActivities(bytes, {nowMs: Date.now()});
  const plannedRoutes = activities
    .filter(activity => activity.isPlannedRoute)
    .map(describeActivity);
  return {
    activities: activities.filter(activity => !activity.isPlannedRoute).map(describeActivity),
    skippedCount: skipped.length + plannedRoutes.length,
    ...(plannedRoutes.length > 0 && {plannedRoutes}),
  };
}
