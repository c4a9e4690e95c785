import {useTranslation} from 'react-i18next';
import {Column, Text} from '../../components/index.js';
import {formatDurationWithUnits, formatScheduleTime, joinDetails} from '../../i18n/formatters.js';

const TIGHT_MARGIN_S = 30 * 60;

function getMarginColor(marginS) {
  if (marginS < 0) return 'danger';
  return marginS < TIGHT_MARGIN_S ? 'warning' : 'accent';
}

/**
 * The margin to the cut-off of `station`. With `isCountdown`, or without an expected time, it is the time
 * until the cut-off. `name` names a station other than the one shown.
 */
export function CutoffLine({race, station, name, nowMs, isCountdown}) {
  const {t} = useTranslation();
  const {cutoffMs, isClosed, stopS} = station;
  const isProjected = !isCountdown && !isClosed && station.marginS !== null;
  const marginS = isProjected ? station.marginS : (cutoffMs - nowMs) / 1000;
  const [insideKey, outsideKey] = isProjected ? ['inTime', 'late'] : ['closing', 'closed'];
  return (
    <Column gap="none">
      <Text variant="subheading" color={getMarginColor(marginS)}>
        {t(`live.cutoff.margins.${marginS < 0 ? outsideKey : insideKey}`, {
          duration: formatDurationWithUnits(marginS),
        })}
      </Text>
      <Text color="textMuted">
        {joinDetails([
          name,
          t(isClosed ? 'live.cutoff.pastTime' : 'live.cutoff.time', {
            time: formatScheduleTime(race, cutoffMs),
          }),
          isProjected && stopS > 0 && t('live.cutoff.stop', {stop: formatDurationWithUnits(stopS)}),
        ])}
      </Text>
    </Column>
  );
}
