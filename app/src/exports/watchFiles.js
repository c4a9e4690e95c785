// The course and its stations as files for the share sheet.
import {buildWatchFitInSteps, buildWatchGpx, getScheduleWallClock} from '@ridgepace/shared';
import {joinDetails, splitClockTime} from '../i18n/formatters.js';
import {i18n} from '../i18n/index.js';
import {describeFacilities} from '../i18n/racePlan/planLabels.js';
import {runStepsAsync} from '../lib/runStepsAsync.js';

const {t} = i18n;

export function buildWatchGpxFile({planning: {race, course}, plan, labels, formatters}) {
  const describeLeg = ({toM, arrivalS, cutoff, checkpoint}) =>
    joinDetails([
      formatters.formatDistance(toM),
      t('planExports.arrival', {time: labels.formatClock(arrivalS)}),
      cutoff && t('racePlan.cutoff.at', {time: labels.formatClock(cutoff.cutoffS)}),
      describeFacilities(checkpoint),
    ]);
  return {
    fileName: `${race.name}.gpx`,
    mimeType: 'application/gpx+xml',
    text: buildWatchGpx({
      race,
      course,
      legs: plan.legs,
      finishName: t('racePlan.finish'),
      describeLeg,
    }),
  };
}

export async function buildWatchFitFile({planning: {race, course, schedules}, plan, clock}) {
  /** "19:10" or "7:10p". */
  function formatArrival({arrivalS}) {
    const {time} = getScheduleWallClock(race, plan.startMs + arrivalS * 1000);
    const {digits, period} = splitClockTime(time);
    return digits + (period?.[0] ?? '');
  }
  const steps = buildWatchFitInSteps({
    race,
    course,
    schedule: schedules.target,
    plan,
    nowMs: clock.getNowMs(),
    finishName: t('racePlan.finish'),
    formatArrival,
  });
  return {
    fileName: `${race.name}.fit`,
    mimeType: 'application/vnd.ant.fit',
    bytes: await runStepsAsync(steps, {clock}),
  };
}
