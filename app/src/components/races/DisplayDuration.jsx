import {HOUR_S} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {formatDuration, formatHoursMinutes} from '../../i18n/formatters.js';
import {DisplaySuffix, Text} from '../index.js';

/** A hero's lead time. From one hour the seconds are set smaller, so that 100 hours fit a small phone. */
export function DisplayDuration({durationS, testID}) {
  const text = formatDuration(durationS);
  const splitIndex = durationS < HOUR_S ? text.length : text.lastIndexOf(':');
  return (
    <Text testID={testID} variant="display">
      {text.slice(0, splitIndex)}
      <DisplaySuffix color="textMuted">{text.slice(splitIndex)}</DisplaySuffix>
    </Text>
  );
}

/** A hero's lead time to the minute. Its unit keeps "4:05" from reading as minutes and seconds. */
export function DisplayFinishTime({durationS, testID}) {
  const {t} = useTranslation();
  const minuteCount = Math.round(durationS / 60);
  const hasHours = minuteCount >= 60;
  return (
    <Text testID={testID} variant="display">
      {hasHours ? formatHoursMinutes(minuteCount * 60) : minuteCount}
      <DisplaySuffix color="textMuted">
        {t(hasHours ? 'prediction.estimate.hoursUnit' : 'prediction.estimate.minutesUnit')}
      </DisplaySuffix>
    </Text>
  );
}
