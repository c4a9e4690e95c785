import {createSeedRecords} from '../../../dev/seed/seedTestAccount.js';

// A Tuesday morning. The seed's next race is on Sunday at 08:30.
export const NOW_MS = Date.parse('2027-06-08T07:30:00+02:00');
export const NEXT_RACE_START_MS = Date.parse('2027-06-13T08:30:00+02:00');

export const LONG_RACE_NAME = 'Ultra-Trail des Aiguilles Rouges et du Haut-Giffre 2027 Solo';
export const LONG_CHECKPOINT_NAME = 'Refuge de la Croix du Bonhomme par le Col des Fours (2443 m)';
const LONG_PAST_RACE_NAME = 'Grand Trail des Crêtes et des Hauts Plateaux du Vercors 44 K';
const LONG_NAMES_BY_ID = {
  'seed-next-race': LONG_RACE_NAME,
  'seed-next-race-checkpoint-2': LONG_CHECKPOINT_NAME,
  'seed-last-race': LONG_PAST_RACE_NAME,
  'seed-last-race-1': LONG_CHECKPOINT_NAME,
  'seed-last-race-recording': LONG_PAST_RACE_NAME,
  'seed-activity-2027-06-05': 'Long run over both passes with the club, then down to a lake',
};

/** The test account's records, some with names of the maximum length, and a profile with `profileFields`. */
export function buildFullRecords(profileFields) {
  return [
    {type: 'profile', fields: {id: 'profile', rankingOptIn: true, ...profileFields}},
    ...createSeedRecords(NOW_MS).map(record => {
      const name = record.fields.name && LONG_NAMES_BY_ID[record.fields.id];
      return name ? {...record, fields: {...record.fields, name}} : record;
    }),
  ];
}

export const findRace = (records, raceId) =>
  records.find(({type, fields}) => type === 'race' && fields.id === raceId);
