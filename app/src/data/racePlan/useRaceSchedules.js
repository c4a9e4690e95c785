import {useMemo} from 'react';
import {buildPlanSchedules, buildPredictedSchedule} from '@ridgepace/shared';
import {useRaceTimes} from '../prediction/useRaceTimes.js';
import {useCourse} from '../races/useCourse.js';
import {useCheckpoints, usePastFinishers, usePlanRecord} from './useRacePlanRecords.js';

/**
 * The result of `useCourse` with the race's `times`, its plan `schedules` (null with neither an
 * estimate nor a goal) and its `predictedSchedule` (null without a prediction).
 */
export function useRaceSchedules(race) {
  const {profile, ...courseState} = useCourse(race);
  const times = useRaceTimes(race);
  const checkpoints = useCheckpoints(race?.id);
  const pastFinishers = usePastFinishers(race?.id);
  const planRecord = usePlanRecord(race?.id);
  const {prediction, finishEstimate} = times;

  const schedules = useMemo(
    () =>
      race &&
      buildPlanSchedules({
        ...planRecord,
        race,
        profile,
        checkpoints,
        pastFinishers,
        finishEstimate,
      }),
    [planRecord, race, profile, checkpoints, pastFinishers, finishEstimate],
  );
  const predictedSchedule = useMemo(
    () => prediction && buildPredictedSchedule({profile, predictedS: prediction.predictedS}),
    [profile, prediction],
  );
  return {...courseState, race, profile, checkpoints, times, schedules, predictedSchedule};
}
