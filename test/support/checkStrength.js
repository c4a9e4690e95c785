import {isKey, listPairs, sumValues} from './planTerms.js';

const MUSCLE_GROUPS = {
  knee: /squat|lunge|step|wallSit/i,
  hip: /deadlift|glute|hamstring|sideLegRaise/i,
  calf: /calf/i,
  trunk: /plank|deadBug/i,
};

export function checkStrength(
  {planSessions, runs, weeks, format, startDay, raceDay},
  {expectAtMost, expectTrue},
) {
  const workouts = planSessions.filter(({kind}) => kind === 'strength');
  const maxCount = {full: 2, strength: 3, running: 0}[format];
  for (const week of weeks)
    expectAtMost('strength count', week.planSessions.length - week.runs.length, maxCount);
  for (const [first, second] of listPairs(workouts))
    expectAtMost('strength spacing', 2, second.day - first.day);
  for (const {day, phase, exercises, targetDurationS} of workouts) {
    const codes = exercises.map(({code}) => code).join();
    const isReduced = phase === 'recovery' || phase === 'taper';
    // Counts a rest after each side, which is the longest reading of a set.
    const longestS =
      300 +
      sumValues(
        exercises,
        ({sets, workS, restS, isPerSide}) => sets * (workS + restS) * (isPerSide ? 2 : 1),
      );
    expectAtMost('strength duration', Math.max(longestS, targetDurationS), 2400);
    expectTrue('exercise count', exercises.length === 5 || exercises.length === 6);
    expectTrue(
      'muscle groups',
      Object.values(MUSCLE_GROUPS).every(pattern => pattern.test(codes)),
    );
    expectTrue('strength before a key run', !runs.some(run => run.day === day + 1 && isKey(run)));
    expectTrue('hops from week 5', day - startDay >= 28 || !codes.includes('Hop'));
    expectAtMost('strength in race week', 7, raceDay - day);
    expectAtMost(
      'sets',
      Math.max(...exercises.map(({sets}) => sets)),
      (day - startDay < 14 ? 2 : 3) - Number(isReduced),
    );
  }
}
