// Checks a generated plan against the documented caps. It imports nothing from the generator.
import {checkStrength} from './checkStrength.js';
import {
  LOAD_PHASES,
  getSteepness,
  isHard,
  isKey,
  isLongDay,
  listPairs,
  parseDay,
  parseLocalDay,
  sumField,
  sumValues,
} from './planTerms.js';

const TOLERANCE = 1e-6;

function measureFastTimeS({steps, targetDurationS, targetDistanceM}) {
  const measureStep = step => {
    if (step.kind === 'repeat') return step.repeatCount * sumValues(step.steps, measureStep);
    if (!['work', 'uphill', 'downhill'].includes(step.kind)) return 0;
    return step.durationS ?? (step.distanceM * targetDurationS) / targetDistanceM;
  };
  return sumValues(steps, measureStep);
}

function checkVolume({weeks, race, raceDay, startDay, baseline, age}, {expectAtMost}) {
  const raceM = race?.distanceM ?? 0;
  const ceilingM = raceM <= 30_000 ? 50_000 : raceM <= 60_000 ? 80_000 : 110_000;
  let previous = baseline;
  let peakM = baseline.distanceM;
  let loadWeekCount = 0;
  weeks.forEach(week => {
    const {distanceM, gainM, phase} = week;
    expectAtMost(
      'weekly gain ceiling',
      gainM,
      Math.max(baseline.gainM, Math.min(race?.elevGainM ?? 0, 4000)),
    );
    expectAtMost('gain growth', gainM, Math.max(previous.gainM * 1.15, previous.gainM + 100));
    if (phase !== 'runWalk') {
      const weeksToRace = Math.floor(raceDay / 7) - week.index;
      expectAtMost('volume ceiling', distanceM, Math.max(ceilingM, baseline.distanceM));
      expectAtMost(
        'volume growth',
        distanceM,
        previous.distanceM * (previous === baseline ? 1 : 1.1),
      );
      if (raceDay - startDay < 28) expectAtMost('no growth', distanceM, baseline.distanceM);
      if (phase === 'recovery')
        expectAtMost('recovery volume', distanceM, 0.75 * previous.distanceM);
      if (weeksToRace <= 1) expectAtMost('taper', distanceM, peakM * (weeksToRace ? 0.6 : 0.4));
    }
    loadWeekCount = LOAD_PHASES.includes(phase) ? loadWeekCount + 1 : 0;
    // The recovery week before the taper is omitted.
    const allowance = Number(raceDay - week.index * 7 <= 25);
    expectAtMost('load weeks in a row', loadWeekCount, (age >= 50 ? 2 : 3) + allowance);
    if (week.isWhole && (loadWeekCount > 0 || phase === 'runWalk')) previous = week;
    peakM = Math.max(peakM, distanceM);
  });
}

function checkRunLengths({runs, recentRuns, race, weeks}, {expectAtMost}) {
  const maxHours = {road: 3, trail: 4, ultra: 6}[race?.type ?? 'road'];
  const allRuns = [...recentRuns, ...runs];
  for (const run of runs.filter(item => item.phase !== 'runWalk' && !isLongDay(item))) {
    const window = allRuns.filter(({day}) => day < run.day && run.day - day <= 30);
    const longestM = Math.max(...window.map(other => other.targetDistanceM));
    expectAtMost('single-run cap', run.targetDistanceM, 1.1 * longestM);
    expectAtMost('run duration', run.targetDurationS, maxHours * 3600);
    if (maxHours === 3) expectAtMost('road run distance', run.targetDistanceM, 32_000);
  }
  for (const week of weeks.filter(({isWhole}) => isWhole)) {
    for (const run of week.runs.filter(item => item.kind === 'long' && !isLongDay(item))) {
      expectAtMost(
        'long-run share',
        run.targetDistanceM / week.distanceM,
        week.runs.length === 3 ? 0.5 : 0.4,
      );
    }
  }
}

function checkLongDays({runs, recentRuns, race, raceDay, weeks}, {expectAtMost, expectTrue}) {
  const longDays = runs.filter(isLongDay);
  for (const {day, phase, targetDurationS} of longDays) {
    const earlier = [...recentRuns, ...runs].filter(run => run.day < day && day - run.day <= 120);
    const week = weeks.find(({index}) => index === Math.floor(day / 7));
    expectTrue('long day conditions', race.distanceM >= 70_000 && /build|specific/.test(phase));
    expectAtMost('long day limit', targetDurationS / 3600, race.distanceM >= 130_000 ? 8 : 6);
    expectAtMost(
      'long day growth',
      targetDurationS,
      Math.max(...earlier.map(run => run.targetDurationS)) + 2700,
    );
    if (week.isWhole)
      expectAtMost('long day share', targetDurationS, 0.6 * sumField(week.runs, 'targetDurationS'));
    expectAtMost('long day before the race', 21, raceDay - day);
  }
  for (const [first, second] of listPairs(longDays))
    expectAtMost('long day interval', 21, second.day - first.day);
}

function checkTerrain({weeks, runs, activities}, {expectAtMost}) {
  for (const week of weeks) {
    const listSteepness = isMatch => week.runs.filter(isMatch).map(getSteepness);
    const easy = listSteepness(({kind}) => kind === 'easy');
    const key = listSteepness(({kind}) => kind === 'long' || kind === 'hills');
    const ordinary = listSteepness(
      run => run.kind === 'easy' && run.workout !== 'recovery' && run.workout !== 'strides',
    );
    expectAtMost('steepest runs', Math.max(0, ...easy), Math.min(...key));
    // Gain is rounded to 10 m.
    for (const run of week.runs.filter(({workout}) => workout === 'recovery'))
      expectAtMost(
        'flattest runs',
        getSteepness({...run, targetElevGainM: run.targetElevGainM - 10}),
        Math.min(...ordinary),
      );
  }
  const usualPaceS = Math.min(...activities.map(run => (1000 * run.movingTimeS) / run.distanceM));
  if (runs.some(({phase}) => phase === 'runWalk')) return;
  for (const {kind, paceSPerKm = Infinity} of runs.flatMap(({steps}) => steps)) {
    if (kind !== 'work') expectAtMost('easy pace', usualPaceS - 1, paceSPerKm);
  }
}

function checkIntensity({weeks, runs, race, raceDay}, {expectAtMost, expectTrue}) {
  for (const {runs: weekRuns, distanceM, phase} of weeks.filter(({isWhole}) => isWhole)) {
    const hardRuns = weekRuns.filter(isHard);
    const durationS = sumField(weekRuns, 'targetDurationS');
    const lowVolumeCount = phase === 'base' ? 0 : 1;
    const isAllEasy = phase === 'recovery' || phase === 'runWalk';
    expectAtMost('hard workouts', hardRuns.length, distanceM < 30_000 ? lowVolumeCount : 2);
    expectAtMost('hard workout time', sumField(hardRuns, 'targetDurationS'), 0.2 * durationS + 1);
    expectAtMost(
      'fast time',
      sumValues(weekRuns, measureFastTimeS),
      isAllEasy ? 0 : 0.2 * durationS,
    );
  }
  const isMountain = race && (race.elevGainM * 1000) / race.distanceM >= 20;
  expectTrue(
    'hills need a mountain target',
    isMountain || runs.every(({kind}) => kind !== 'hills'),
  );
  const downhills = runs.filter(({workout}) => workout === 'downhill');
  for (const [first, second] of listPairs(downhills))
    expectAtMost('downhill interval', 14, second.day - first.day);
  downhills.forEach((run, index) => {
    expectAtMost('downhill before the race', 15, raceDay - run.day);
    expectAtMost('downhill dose', measureFastTimeS(run), index === 0 ? 4 * 60 : 6 * 180);
  });
}

function checkSpacing({planSessions, runs, weeks, race, raceDay}, {expectAtMost, expectTrue}) {
  let lastPairDay = -Infinity;
  for (const [first, second] of listPairs(runs.filter(isKey))) {
    if (first.kind !== 'long' || second.kind !== 'long' || second.day - first.day > 1) {
      expectAtMost(
        'key run spacing',
        first.workout === 'downhill' || isLongDay(first) ? 3 : 2,
        second.day - first.day,
      );
      continue;
    }
    const week = weeks.find(({runs: weekRuns}) => weekRuns.includes(first));
    expectTrue(
      'back-to-back conditions',
      race.distanceM >= 50_000 && week.distanceM >= 60_000 && week.phase === 'specific',
    );
    expectAtMost('back-to-back interval', 21, first.day - lastPairDay);
    expectAtMost('back-to-back before the race', 22, raceDay - second.day);
    expectAtMost('second day', second.targetDistanceM, 0.65 * first.targetDistanceM);
    expectAtMost(
      'pair share',
      first.targetDistanceM + second.targetDistanceM,
      0.6 * week.distanceM,
    );
    lastPairDay = first.day;
  }
  for (const [first, second] of listPairs(runs)) {
    expectAtMost('run spacing', second.phase === 'runWalk' ? 2 : 1, second.day - first.day);
  }
  const days = [...new Set(planSessions.map(({day}) => day))];
  expectTrue(
    'rest day',
    days.every((day, index) => days[index + 6] !== day + 6),
  );
}

function checkFields({planSessions, runs, format, availableDays, startDay, raceDay}, {expectTrue}) {
  expectTrue('unique ids', new Set(planSessions.map(({id}) => id)).size === planSessions.length);
  expectTrue('format', format !== 'strength' || runs.length === 0);
  for (const {day, targetDurationS} of planSessions) {
    expectTrue('date range', day >= startDay && day < raceDay);
    expectTrue('available day', availableDays?.includes(day % 7) ?? true);
    expectTrue('duration', targetDurationS > 0);
  }
  for (const {targetDistanceM, targetElevGainM, steps} of runs) {
    const flatSteps = steps.flatMap(step => step.steps ?? step);
    expectTrue('targets', targetDistanceM > 0 && targetElevGainM >= 0);
    expectTrue(
      'steps',
      flatSteps.every(step => (step.durationS ?? step.distanceM) > 0),
    );
  }
}

/** Monday-based weeks that have sessions, with their totals. */
export function groupPlanWeeks(planSessions, startDate) {
  const datedSessions = planSessions.map(planSession => ({
    ...planSession,
    day: parseDay(planSession.date),
  }));
  return [...new Set(datedSessions.map(({day}) => Math.floor(day / 7)))].map(index => {
    const weekSessions = datedSessions.filter(({day}) => Math.floor(day / 7) === index);
    const runs = weekSessions.filter(({kind}) => kind !== 'strength');
    return {
      index,
      runs,
      planSessions: weekSessions,
      phase: weekSessions[0].phase,
      isWhole: index * 7 >= parseDay(startDate),
      distanceM: sumField(runs, 'targetDistanceM'),
      gainM: sumField(runs, 'targetElevGainM'),
    };
  });
}

/** Describes each cap that `planSessions` breaks. `input.activities` must hold only runs of the last 28 days. */
export function listPlanViolations(planSessions, input) {
  const weeks = groupPlanWeeks(planSessions, input.startDate);
  const plan = {
    ...input,
    weeks,
    planSessions: weeks.flatMap(week => week.planSessions),
    runs: weeks.flatMap(week => week.runs),
    startDay: parseDay(input.startDate),
    raceDay: input.race ? parseDay(input.race.date) : Infinity,
    recentRuns: input.activities.map(run => ({
      day: parseLocalDay(run.startAt),
      targetDistanceM: run.distanceM,
      targetDurationS: run.movingTimeS,
    })),
    baseline: {
      distanceM: sumField(input.activities, 'distanceM') / 4,
      gainM: sumField(input.activities, 'elevGainM') / 4,
    },
  };
  const violations = [];
  const expectTrue = (rule, isMet) => isMet || violations.push(rule);
  const expectAtMost = (rule, value, limit) =>
    expectTrue(`${rule}: ${value} > ${limit}`, value <= limit + TOLERANCE);
  for (const checkRules of [
    checkFields,
    checkVolume,
    checkRunLengths,
    checkLongDays,
    checkTerrain,
    checkIntensity,
    checkSpacing,
    checkStrength,
  ]) {
    checkRules(plan, {expectTrue, expectAtMost});
  }
  return violations;
}
