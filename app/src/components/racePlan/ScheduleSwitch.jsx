import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../i18n/formatters.js';
import {getTargetName} from '../../i18n/racePlan/planLabels.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {Column, SegmentedControl, Text} from '../index.js';

/** A table opens on the target, whose `basis` is 'plan'; the other is 'prediction'. */
export function useScheduleSelection({predictedSchedule, schedules}) {
  const [selectedBasis, setBasis] = useState('plan');
  const basis = predictedSchedule ? selectedBasis : 'plan';
  const schedule = basis === 'plan' ? schedules.target : predictedSchedule;
  return {
    basis,
    setBasis,
    schedule,
    targetName: getTargetName(schedules),
    hasChoice: Boolean(predictedSchedule),
  };
}

export function ScheduleSwitch({selection: {basis, setBasis, schedule, targetName, hasChoice}}) {
  const {t} = useTranslation();
  const formatTime = basis === 'plan' ? formatFinishTime : formatDuration;
  const hasStops = schedule.legs.some(leg => leg.departureS > leg.arrivalS);
  return (
    <Column gap="sm">
      {hasChoice && (
        <SegmentedControl
          label={t('prediction.basis.label')}
          options={[
            {value: 'plan', label: targetName},
            {value: 'prediction', label: t('prediction.basis.prediction')},
          ]}
          value={basis}
          onChange={setBasis}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t(`prediction.basis.${basis}Hint`, {
          context: hasStops ? 'stops' : undefined,
          time: formatTime(schedule.finishS),
        })}
      </Text>
    </Column>
  );
}
