import {HOUR_S} from '@ridgepace/shared';
import {formatDuration} from '../../i18n/formatters.js';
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
