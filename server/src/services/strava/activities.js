import {buildActivityId} from '@ridgepace/shared';
import {convertActivities, readStravaId} from './convertActivities.js';
import {STREAM_KEYS, convertSplits, convertStreams} from './convertSeries.js';
import {createUnavailableError} from './httpClient.js';
import {readResource, requireConnectedLink} from './readResource.js';

const PAGE_SIZE = 200;

export async function listActivities(context, userId, {afterS, beforeS, page}) {
  const link = await requireConnectedLink(context, userId);
  const query = {after: afterS, before: beforeS, page, per_page: PAGE_SIZE};
  const stravaActivities = await readResource(context, link, '/athlete/activities', query);
  if (!Array.isArray(stravaActivities)) {
    throw createUnavailableError(context, 'the activity list is not an array');
  }
  // Strava filters a page after cutting it, so only an empty page ends the list.
  return {...convertActivities(stravaActivities), hasMore: stravaActivities.length > 0};
}

export async function getActivity(context, userId, activityId) {
  const link = await requireConnectedLink(context, userId);
  const stravaActivity = await readResource(context, link, `/activities/${activityId}`);
  const ownerId = readStravaId(stravaActivity?.athlete);
  if (stravaActivity !== null && !ownerId) {
    throw createUnavailableError(context, 'the activity has no athlete id');
  }
  const isOwned = ownerId === link.athleteId;
  return {
    ...convertActivities(isOwned ? [stravaActivity] : []),
    deletedIds: isOwned ? [] : [buildActivityId('strava', activityId)],
  };
}

export async function getActivitySeries(context, userId, activityId) {
  const link = await requireConnectedLink(context, userId);
  const path = `/activities/${activityId}`;
  const query = {keys: STREAM_KEYS, key_by_type: true};
  const series =
    convertStreams(await readResource(context, link, `${path}/streams`, query)) ??
    convertSplits((await readResource(context, link, path))?.splits_metric);
  return {series};
}
