import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/formatters.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {Column, SegmentedControl, Text} from '../index.js';

const BASES = ['prediction', 'plan'];

/** A table opens on the prediction, or on the race plan when the runner has only a goal time. */
export function useScheduleSelection({predictedSchedule, schedules}) {
  const [selectedBasis, setBasis] = useState('prediction');
  const basis = predictedSchedule ? selectedBasis : 'plan';
  const schedule = basis === 'plan' ? schedules.target : predictedSchedule;
  return {basis, setBasis, schedule, hasChoice: Boolean(predictedSchedule)};
}

export function ScheduleSwitch({selection: {basis, setBasis, schedule, hasChoice}}) {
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
      <Text variant="caption" color="textMuted">
        {t(`prediction.basis.${basis}Hint`, {time: formatTime(schedule.finishS)})}
      </Text>
    </Column>
  );
}
