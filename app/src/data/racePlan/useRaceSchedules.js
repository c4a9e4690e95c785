import {useMemo} from 'react';
import {buildPlanSchedules, buildPredictedSchedule} from '@ridgepace/shared';
import {useRaceTimes} from '../prediction/useRaceTimes.js';
import {useCourse} from '../races/useCourse.js';
import {useCheckpoints, useFinishCutoff} from './useRacePlanRecords.js';

/**
 * The result of `useCourse` with the race's `times`, its plan `schedules` (null with neither a plan
 * time nor a goal) and its `predictedSchedule` (null without a prediction).
 */
export function useRaceSchedules(race) {
  const {profile, ...courseState} = useCourse(race);
  const times = useRaceTimes(race);
  const checkpoints = useCheckpoints(race?.id);
  const finishCutoff = useFinishCutoff(race?.id);
  const {prediction, planTime, goalS} = times;

  const schedules = useMemo(
    () => race && buildPlanSchedules({race, profile, checkpoints, finishCutoff, planTime, goalS}),
    [race, profile, checkpoints, finishCutoff, planTime, goalS],
  );
  const predictedSchedule = useMemo(
    () => prediction && buildPredictedSchedule({profile, predictedS: prediction.predictedS}),
    [profile, prediction],
  );
  return {...courseState, race, profile, checkpoints, times, schedules, predictedSchedule};
}
