// Terms of the plan and season checks, defined apart from the generator's.
const DAY_MS = 86_400_000;
export const LOAD_PHASES = ['base', 'build', 'specific'];

// Day 0 is a Monday.
export const parseDay = date => (Date.parse(date) - Date.parse('2001-01-01')) / DAY_MS;
export const parseLocalDay = instant => parseDay(new Date(instant).toLocaleDateString('en-CA'));
export const sumValues = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);
export const sumField = (items, field) => sumValues(items, item => item[field] ?? 0);
export const isHard = ({kind}) => kind === 'hills' || kind === 'intervals';
export const isKey = planSession => isHard(planSession) || planSession.kind === 'long';
export const isLongDay = ({workout}) => /Day$/.test(workout);
export const getSteepness = run => (1000 * run.targetElevGainM) / run.targetDistanceM;
export const listPairs = items => items.slice(1).map((item, index) => [items[index], item]);
