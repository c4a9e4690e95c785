import {addCalendarDays} from '@ridgepace/shared';

// Each entry is `[days after the race, mood, confidence, note]`.
const ENTRIES_BY_RACE_ID = {
  'seed-dnf-race': [
    [-12, 4, 3, 'Last long run done. Legs fine, head still unsure about the night section.'],
    [-1, 3, 3, 'Slept badly and repacked my bag three times.'],
    [1, 1, 1, 'Could not keep anything down after the second pass. Gutted.'],
    [11, 2, 2, ''],
    [23, 4, 2, 'First run that felt like fun again.'],
  ],
  'seed-last-race': [
    [-21, 4, 3, 'Ate every 25 minutes on the long run and my stomach was fine.'],
    [-2, 3, 4, 'Nervous, but I trust the plan.'],
    [1, 5, 4, 'Finished smiling. Far too careful on the rocky descents.'],
    [13, 4, 4, ''],
    [26, 5, 5, 'Downhill repeats are starting to click.'],
  ],
};
const LINKED_DAY_COUNT = 2;

/** Mental log entries around the past races in `records`. */
export function createProgressSeed({records}) {
  return records
    .filter(({type, fields}) => type === 'race' && ENTRIES_BY_RACE_ID[fields.id])
    .flatMap(({fields: race}) =>
      ENTRIES_BY_RACE_ID[race.id].map(([dayOffset, mood, confidence, note], index) => ({
        type: 'mentalEntry',
        fields: {
          id: `${race.id}-entry-${index}`,
          date: addCalendarDays(race.date, dayOffset),
          mood,
          confidence,
          note,
          raceId: Math.abs(dayOffset) <= LINKED_DAY_COUNT ? race.id : null,
        },
      })),
    );
}
