import {buildRaceKey, buildReadableRaceKey, classifyTerrain} from '@ridgepace/shared';
import {createRandom} from './random.js';

/** Inserts `timeCount` generated finish times, spread around `typicalS` with a slow tail. */
export async function insertCommunityTimes(pool, {race, typicalS, timeCount}) {
  const getRandom = createRandom(timeCount);
  const timesS = Array.from({length: timeCount}, () =>
    Math.round(typicalS * Math.exp(0.34 * (getRandom() + getRandom() + getRandom() - 1.5))),
  );
  const [raceName] = buildReadableRaceKey(race.name, race.date).split(':');
  await pool.query(
    'INSERT INTO community_times SELECT gen_random_uuid(), $1, unnest($2::int[]), $3, $4',
    [buildRaceKey(race.name, race.date), timesS, classifyTerrain(race), raceName],
  );
}

/** Gives each finished race among the seed `records` other runners' times. */
export async function seedCommunityTimes({pool}, records) {
  const listFields = type =>
    records.filter(record => record.type === type).map(record => record.fields);
  const finishes = listFields('raceResult').filter(result => result.finishS);
  for (const [index, {id, finishS}] of finishes.entries()) {
    await insertCommunityTimes(pool, {
      race: listFields('race').find(race => race.id === id),
      typicalS: finishS * 1.1,
      timeCount: 86 + 47 * index,
    });
  }
}
