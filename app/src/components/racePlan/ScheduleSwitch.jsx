import {getDistinctPlanS} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {Column, SegmentedControl, Text} from '../index.js';
import {PlanTimeLine} from '../races/PlanTimeLine.jsx';

const BASES = ['prediction', 'plan'];

/** A table opens on the prediction, or on the race plan when the runner has only a goal time. */
export function useScheduleSelection({predictedSchedule, schedules, times}) {
  const [selectedBasis, setBasis] = useState('prediction');
  const basis = predictedSchedule ? selectedBasis : 'plan';
  const schedule = basis === 'plan' ? schedules.target : predictedSchedule;
  const plannedS = basis === 'prediction' ? getDistinctPlanS(times) : null;
  return {basis, setBasis, schedule, plannedS, hasChoice: Boolean(predictedSchedule)};
}

export function ScheduleSwitch({selection: {basis, setBasis, schedule, plannedS, hasChoice}}) {
  const {t} = useTranslation();
  const formatTime = basis === 'plan' ? formatFinishTime : formatDuration;
  return (
    <Column gap="sm">
      {hasChoice && (
        <SegmentedControl
          label={t('prediction.basis.label')}
          options={BASES.map(value => ({value, label: t(`prediction.basis.${value}`)}))}
          value={basis}
          onChange={setBasis}
        />
      )}
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {t(`prediction.basis.${basis}Hint`, {time: formatTime(schedule.finishS)})}
        </Text>
        <PlanTimeLine variant="caption" color="textMuted" plannedS={plannedS} />
      </Column>
    </Column>
  );
}
