import {addCalendarDays, classifyTerrain, getLocalDate, getWeekStartDate} from '../core/index.js';

const RECENT_DAY_COUNT = 180;
// A marathon typed as 42 km or 26.2 mi, or a 50K typed as 31 mi, reaches its goal.
const RACE_DISTANCE_TOLERANCE = 0.005;

// Codes are record ids: never rename one. No metric needs more than the last RECENT_DAY_COUNT days
// to reach its target, so goals unlock without loading the whole history.
const GOALS = [
  {code: 'firstRace', metric: 'finishCount', target: 1},
  {code: 'monthDistance100', metric: 'monthDistance', target: 100_000},
  {code: 'monthGain5000', metric: 'monthGain', target: 5000},
  {code: 'mountainRace', metric: 'mountainFinishCount', target: 1},
  {code: 'singleDistance30', metric: 'singleDistance', target: 30_000},
  {code: 'singleGain2000', metric: 'singleGain', target: 2000},
  {code: 'weekStreak8', metric: 'weekStreak', target: 8},
  {code: 'planSessions20', metric: 'planSessionCount', target: 20},
  {code: 'mentalEntries10', metric: 'mentalEntryCount', target: 10},
  {code: 'raceDistance42', metric: 'raceDistance', target: 42_195},
  {code: 'raceDistance50', metric: 'raceDistance', target: 50_000},
  {code: 'fiveRaces', metric: 'finishCount', target: 5},
  {code: 'monthDistance300', metric: 'monthDistance', target: 300_000},
  {code: 'monthGain8849', metric: 'monthGain', target: 8849},
  {code: 'raceDistance100', metric: 'raceDistance', target: 100_000},
];

const findMaximum = values => values.reduce((maximum, value) => Math.max(maximum, value), 0);

function measureMonths(datedActivities, field, today) {
  const totals = new Map();
  for (const {date, activity} of datedActivities) {
    const month = date.slice(0, 7);
    totals.set(month, (totals.get(month) ?? 0) + activity[field]);
  }
  return {value: totals.get(today.slice(0, 7)) ?? 0, bestValue: findMaximum([...totals.values()])};
}

function measureSingleActivities(datedActivities, field, today) {
  const findBest = entries => findMaximum(entries.map(({activity}) => activity[field]));
  const firstDate = addCalendarDays(today, -RECENT_DAY_COUNT);
  return {
    value: findBest(datedActivities.filter(({date}) => date >= firstDate)),
    bestValue: findBest(datedActivities),
  };
}

function measureWeekStreak(datedActivities, today) {
  const dates = [...new Set(datedActivities.map(({date}) => date))].sort();
  const streakLengths = new Map();
  const getPreviousLength = week => streakLengths.get(addCalendarDays(week, -7)) ?? 0;
  for (const week of new Set(dates.map(getWeekStartDate))) {
    streakLengths.set(week, getPreviousLength(week) + 1);
  }
  // The current week does not break the streak before it ends.
  const currentWeek = getWeekStartDate(today);
  return {
    value: streakLengths.get(currentWeek) ?? getPreviousLength(currentWeek),
    bestValue: findMaximum([...streakLengths.values()]),
  };
}

function measureMetrics({activities, results, planSessions, mentalEntries, today}) {
  const datedActivities = activities
    .filter(activity => activity.kind !== 'strength')
    .map(activity => ({activity, date: getLocalDate(activity.startAt)}));
  const finishedRaces = results.filter(result => result.finishS).map(result => result.race);
  const countItems = items => ({quantity: 'count', value: items.length});
  return {
    finishCount: countItems(finishedRaces),
    mountainFinishCount: countItems(
      finishedRaces.filter(race => classifyTerrain(race) === 'mountain'),
    ),
    planSessionCount: countItems(planSessions.filter(planSession => planSession.done)),
    mentalEntryCount: countItems(mentalEntries),
    weekStreak: {quantity: 'count', ...measureWeekStreak(datedActivities, today)},
    raceDistance: {
      quantity: 'distance',
      value: findMaximum(finishedRaces.map(race => race.distanceM)),
      tolerance: RACE_DISTANCE_TOLERANCE,
    },
    monthDistance: {quantity: 'distance', ...measureMonths(datedActivities, 'distanceM', today)},
    monthGain: {quantity: 'elevation', ...measureMonths(datedActivities, 'elevGainM', today)},
    singleDistance: {
      quantity: 'distance',
      ...measureSingleActivities(datedActivities, 'distanceM', today),
    },
    singleGain: {
      quantity: 'elevation',
      ...measureSingleActivities(datedActivities, 'elevGainM', today),
    },
  };
}

/**
 * Returns `{code, metric, quantity, target, threshold, value, isReached}` for every goal. `value` is the
 * progress of the current attempt, such as this local month's total; `isReached` is whether any attempt in
 * the grouped `activities` reaches `threshold`.
 */
export function evaluateGoals(records) {
  const metrics = measureMetrics(records);
  return GOALS.map(goal => {
    const {quantity, value, bestValue = value, tolerance = 1e-9} = metrics[goal.metric];
    const threshold = goal.target * (1 - tolerance);
    return {...goal, quantity, threshold, value, isReached: bestValue >= threshold};
  });
}
