/** The session's steps in order. A repeated step also has `repeatIndex` (from 0) and `repeatCount`. */
export function listWorkoutSteps(planSession) {
  return (planSession.steps ?? []).flatMap(step => {
    if (step.kind !== 'repeat') return [step];
    const {repeatCount, steps} = step;
    return Array.from({length: repeatCount}, (_, repeatIndex) =>
      steps.map(repeatedStep => ({...repeatedStep, repeatIndex, repeatCount})),
    ).flat();
  });
}
