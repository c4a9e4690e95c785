import {gzipSync} from 'node:zlib';
import {createRaceProfile} from '@ridgepace/shared';
import {buildSharedCourse} from '../../../app/src/data/live/sharing/sharedPayloads.js';
import {createUser} from '../../../dev/seed/createUser.js';
import {generateCourse} from '../../../dev/seed/generateCourse.js';
import {verifyAccessToken} from '../../../server/src/services/accessTokens.js';
import {createShare, publishPositions} from '../../../server/src/services/sharing.js';
import {buildShareRequest} from '../../builders/sharing.js';

// Saturday 05:00 at UTC+2. The runner covers 25 m per position, which is 6 km/h.
const START_MS = Date.UTC(2027, 7, 21, 3);
const getArrivalMs = distanceM => START_MS + distanceM * 600;

const course = generateCourse({distanceM: 102_000, elevGainM: 6100, seed: 11});
export const SHARED_RACE = {
  ...buildShareRequest().race,
  name: 'Aiguilles Ultra',
  distanceM: 102_000,
  elevGainM: 6100,
  checkpoints: [
    {name: 'Refuge du Lac', distanceM: 15_000},
    {name: '<b>A & B</b>', distanceM: 33_000},
    {name: 'Col des Aiguilles', distanceM: 51_000},
    {name: 'Les Chalets', distanceM: 69_000},
    {name: 'Pont de Pierre', distanceM: 87_000},
  ],
};
export const TWENTY_CHECKPOINTS = Array.from({length: 20}, (_, index) => ({
  name: `Checkpoint ${index + 1}`,
  distanceM: (index + 1) * 4900,
}));
const profile = createRaceProfile(SHARED_RACE, course);

/** Resolves to the link and `runTo(distanceM)`, which publishes positions and advances the server's clock. */
export async function startSharedRace(context, fields) {
  context.clock.setNowMs(START_MS);
  const user = await createUser(context);
  const request = buildShareRequest({
    race: SHARED_RACE,
    course: buildSharedCourse(SHARED_RACE, course),
    ...fields,
  });
  const {shareId, url} = await createShare(
    context,
    await verifyAccessToken(context, user.accessToken),
    request,
  );
  const timing = {
    startMs: START_MS,
    projectedFinishMs: getArrivalMs(SHARED_RACE.distanceM),
    checkpointTimesMs: request.race.checkpoints.map(({distanceM}) => getArrivalMs(distanceM)),
  };
  let sequence = 0;
  async function runTo(distanceM) {
    const positions = Array.from({length: distanceM / 25 - sequence}, () => {
      const progressM = ++sequence * 25;
      const {lat, lon} = profile.getPointAt(progressM);
      return {sequence, timeMs: getArrivalMs(progressM), lat, lon, progressM};
    });
    context.clock.setNowMs(getArrivalMs(distanceM));
    await publishPositions(context, user.id, {shareId, positions, timing});
  }
  return {url, runTo};
}

/** Returns a function that resolves to the gzipped bytes of all that `page` has received since this call. */
export function trackPageSize(page) {
  const bodies = [];
  page.on('response', response => bodies.push(response.body()));
  page.on('websocket', socket => socket.on('framereceived', frame => bodies.push(frame.payload)));
  return async function measurePageSize() {
    await page.evaluate(() => document.fonts.ready);
    page.removeAllListeners('response');
    return (await Promise.all(bodies)).reduce((sum, body) => sum + gzipSync(body).length, 0);
  };
}
