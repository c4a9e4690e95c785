import {hasSimilarDistance, isOwnActivity, listMembers} from '@ridgepace/shared';
import {readTrackBlob} from './readTrackBlob.js';

const loadMemberTrack = (runtime, member, options) =>
  isOwnActivity(member)
    ? readTrackBlob(runtime, member.track)
    : runtime.sources[member.source].loadTrack(member, options);

/** The complete members of `activity`, best first. */
export const listTrackMembers = activity =>
  listMembers(activity).filter(member => hasSimilarDistance(member, activity));

/**
 * The Track of the best complete member of `activity` that has one, or null. It rejects if a track may
 * exist but cannot be read. `isLocalOnly` prevents a request to Strava, whose quota all athletes share.
 */
export async function loadActivityTrack(runtime, activity, {isLocalOnly = false} = {}) {
  let firstError;
  for (const member of listTrackMembers(activity)) {
    try {
      const track = await loadMemberTrack(runtime, member, {isLocalOnly});
      if (track) return track;
    } catch (error) {
      runtime.services.logger.logError('activities:loadTrack', error);
      firstError ??= error;
    }
  }
  if (firstError) throw firstError;
  return null;
}
