const LOAD_PHASES = ['base', 'build', 'specific'];
const KEY_KINDS = ['long', 'hills', 'intervals'];

/** Key runs, and strength workouts, are at least this many days apart. */
export const MIN_SPACING_DAYS = 2;

export const isLoadPhase = phase => LOAD_PHASES.includes(phase);

/** A long or hard run. */
export const isKeySession = planSession => KEY_KINDS.includes(planSession.kind);

export const isRunSession = planSession => planSession.kind !== 'strength';

/** 'run' or 'strength', for a session or an activity. */
export const getDiscipline = ({kind}) => (kind === 'strength' ? 'strength' : 'run');

/** A session that is neither done nor skipped. */
export const isOpenSession = planSession => !planSession.done && !planSession.isSkipped;
