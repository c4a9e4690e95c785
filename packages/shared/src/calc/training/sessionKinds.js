const LOAD_PHASES = ['base', 'build', 'specific'];
const KEY_KINDS = ['long', 'hills', 'intervals'];

/** Key runs, and strength workouts, are at least this many days apart. */
export const MIN_SPACING_DAYS = 2;

export const isLoadPhase = phase => LOAD_PHASES.includes(phase);

/** A long or hard run. */
export const isKeySession = session => KEY_KINDS.includes(session.kind);

export const isRunSession = session => session.kind !== 'strength';

/** 'run' or 'strength', for a session or an activity. */
export const getDiscipline = ({kind}) => (kind === 'strength' ? 'strength' : 'run');

/** A session that is neither done nor skipped. */
export const isOpenSession = session => !session.done && !session.isSkipped;
