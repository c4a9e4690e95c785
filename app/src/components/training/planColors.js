// Colour token names. Every use has a text label beside it.
export const KIND_COLORS = {
  easy: 'accent',
  long: 'info',
  hills: 'warning',
  intervals: 'danger',
  strength: 'text',
};

const PHASE_GROUPS = {runWalk: 'base', tuneUp: 'recovery', raceRecovery: 'recovery'};

/** The phase under which the volume chart shows `phase`. */
export const getPhaseGroup = phase => PHASE_GROUPS[phase] ?? phase;

export const PHASE_COLORS = {
  base: 'info',
  build: 'accent',
  specific: 'warning',
  recovery: 'controlBorder',
  taper: 'danger',
};
