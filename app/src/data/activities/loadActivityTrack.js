import {decodeTrack, hasSimilarDistance, isOwnActivity, listMembers} from '@ridgepace/shared';

async function loadMemberTrack({database, sources}, member, options) {
  if (!isOwnActivity(member)) return sources[member.source].loadTrack(member, options);
  return member.track ? decodeTrack(await database.readBlob(member.track)) : null;
}

/**
 * The Track of the best complete member of `activity` that has one, or null. It rejects if a track may
 * exist but cannot be read. `isLocalOnly` prevents a request to Strava, whose quota all athletes share.
 */
export async function loadActivityTrack(runtime, activity, {isLocalOnly = false} = {}) {
  const members = listMembers(activity).filter(member => hasSimilarDistance(member, activity));
  let firstError;
  for (const member of members) {
    try {
      const track = await loadMemberTrack(runtime, member, {isLocalOnly});
      if (track) return track;
    } catch (error) {
      firstError ??= error;
    }
  }
  if (firstError) throw firstError;
  return null;
}
