const LOAD_PHASES = ['base', 'build', 'specific'];
const KEY_KINDS = ['long', 'hills', 'intervals'];
const LONG_DAY_WORKOUTS = ['longDay', 'nightDay', 'rehearsalDay', 'nightRehearsalDay'];

/** Key runs, and strength workouts, are at least this many days apart. */
export const MIN_SPACING_DAYS = 2;

export const isLoadPhase = phase => LOAD_PHASES.includes(phase);

/** A long or hard run. */
export const isKeySession = planSession => KEY_KINDS.includes(planSession.kind);

export const isHardSession = ({kind}) => kind === 'hills' || kind === 'intervals';

/** A run-hike day, prescribed in hours and gain. */
export const isLongDay = planSession => LONG_DAY_WORKOUTS.includes(planSession.workout);

/** The days after `planSession` that hold no long or hard run. */
export function countEasyDaysAfter(planSession) {
  if (planSession.workout === 'downhill' || isLongDay(planSession)) return 2;
  return isKeySession(planSession) ? MIN_SPACING_DAYS - 1 : 0;
}

export const isRunSession = planSession => planSession.kind !== 'strength';

/** 'run' or 'strength', for a session or an activity. */
export const getDiscipline = ({kind}) => (kind === 'strength' ? 'strength' : 'run');

/** A session that is neither done nor skipped. */
export const isOpenSession = planSession => !planSession.done && !planSession.isSkipped;
