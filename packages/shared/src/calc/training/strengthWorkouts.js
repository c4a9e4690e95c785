export const STRENGTH_WARM_UP_S = 300;
const INTRODUCTION_WEEK_COUNT = 2;
const INTRODUCTION_SET_COUNT = 2;
const FIRST_HOP_WEEK_INDEX = 4;
const WORKOUTS_PER_STEP = 2;
const EXTRA_WORK_STEPS_S = [0, 5, 10];

const EXERCISES = {
  squat: {sets: 3, workS: 40, restS: 60},
  splitSquat: {sets: 3, workS: 30, restS: 60, isPerSide: true},
  reverseLunge: {sets: 2, workS: 30, restS: 45, isPerSide: true},
  sideLunge: {sets: 2, workS: 30, restS: 45, isPerSide: true},
  stepUp: {sets: 3, workS: 40, restS: 60, isPerSide: true},
  stepDown: {sets: 3, workS: 40, restS: 60, isPerSide: true},
  wallSit: {sets: 2, workS: 40, restS: 45},
  singleLegDeadlift: {sets: 3, workS: 30, restS: 45, isPerSide: true},
  gluteBridge: {sets: 3, workS: 40, restS: 30},
  hamstringWalkout: {sets: 2, workS: 30, restS: 60},
  calfRaise: {sets: 3, workS: 40, restS: 45},
  bentKneeCalfRaise: {sets: 3, workS: 40, restS: 45},
  toeRaise: {sets: 2, workS: 30, restS: 30},
  singleLegBalance: {sets: 2, workS: 30, restS: 15, isPerSide: true},
  sideLegRaise: {sets: 2, workS: 30, restS: 20, isPerSide: true},
  plank: {sets: 3, workS: 30, restS: 30},
  sidePlank: {sets: 2, workS: 25, restS: 30, isPerSide: true},
  deadBug: {sets: 2, workS: 40, restS: 20},
  inclinePushUp: {sets: 2, workS: 30, restS: 45},
  pogoHop: {sets: 3, workS: 15, restS: 60},
  skaterHop: {sets: 3, workS: 20, restS: 60},
};

// Each routine covers knee, hip, calf and trunk. Its hop comes first, on fresh legs.
const ROUTINES = {
  strength: {
    hop: 'pogoHop',
    codes: ['squat', 'singleLegDeadlift', 'calfRaise', 'sideLegRaise', 'plank'],
  },
  singleLegStrength: {
    hop: 'skaterHop',
    codes: ['splitSquat', 'hamstringWalkout', 'bentKneeCalfRaise', 'gluteBridge', 'sidePlank'],
  },
  stabilityStrength: {
    codes: ['reverseLunge', 'gluteBridge', 'calfRaise', 'toeRaise', 'inclinePushUp', 'deadBug'],
  },
  climbingStrength: {
    hop: 'pogoHop',
    codes: ['stepUp', 'gluteBridge', 'calfRaise', 'sideLunge', 'plank'],
  },
  descendingStrength: {
    codes: [
      'singleLegBalance',
      'stepDown',
      'sideLegRaise',
      'bentKneeCalfRaise',
      'wallSit',
      'sidePlank',
    ],
  },
};

function buildExercise(code, {weekIndex, isReduced, workoutCounts}) {
  const {sets, workS, restS, isPerSide = false} = EXERCISES[code];
  const stepCount = EXTRA_WORK_STEPS_S.length;
  // A reduced workout repeats the step of the last complete one.
  const workoutCount = Math.max(0, (workoutCounts[code] ?? 0) - Number(isReduced));
  const stepIndex = Math.min(2 * stepCount - 1, Math.floor(workoutCount / WORKOUTS_PER_STEP));
  const fullSets = weekIndex < INTRODUCTION_WEEK_COUNT ? INTRODUCTION_SET_COUNT : sets;
  return {
    code,
    sets: fullSets - Number(isReduced),
    workS: workS + EXTRA_WORK_STEPS_S[stepIndex % stepCount],
    restS,
    isPerSide,
    isProgressed: stepIndex >= stepCount,
  };
}

/**
 * `progress` is `{weekIndex, isReduced, workoutCounts}`: the weeks of strength training so far, whether
 * to drop a set, and the number of complete workouts by exercise code.
 */
export function buildStrengthWorkout(workout, progress) {
  const {hop, codes} = ROUTINES[workout];
  const hasHop = hop && progress.weekIndex >= FIRST_HOP_WEEK_INDEX;
  const exercises = (hasHop ? [hop, ...codes] : codes).map(code => buildExercise(code, progress));
  return {kind: 'strength', workout, exercises};
}
