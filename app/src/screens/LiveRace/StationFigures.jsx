import {getRaceWallClock, roundScheduleMs} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Column, DisplaySuffix, Row, Text} from '../../components/index.js';
import {formatDate, formatRaceTime, joinDetails, splitClockTime} from '../../i18n/formatters.js';
import {getStationName} from '../../i18n/racePlan/planLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {CutoffLine} from './CutoffLine.jsx';

function StationHeading({label, title}) {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
        {title}
      </Text>
    </Column>
  );
}

/** A time of day in the largest numerals, or `placeholder` if `timeMs` is null. */
function ClockFigure({race, label, timeMs, placeholder, color}) {
  const wallClock = timeMs === null ? null : getRaceWallClock(race, timeMs);
  const {digits = placeholder, period} = wallClock ? splitClockTime(wallClock.time) : {};
  return (
    <Column accessible gap="none">
      <Text variant="caption" color="textMuted">
        {joinDetails([label, wallClock && formatDate(wallClock.date, 'weekday')])}
      </Text>
      <Text variant="display" color={color}>
        {digits}
        {period && <DisplaySuffix color={color}>{`\u00a0${period}`}</DisplaySuffix>}
      </Text>
    </Column>
  );
}

/** The next station that is certainly ahead, with the first cut-off from there on. */
export function NextStation({plan: {race}, outlook: {stations, upcoming}, nowMs, isStale}) {
  const {t} = useTranslation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const {checkpoint, status, expectedMs, remainingM, remainingGainM, remainingLossM} = upcoming;
  const cutoffStation = stations
    .slice(stations.indexOf(upcoming))
    .find(({cutoffMs}) => cutoffMs !== null);
  const color = isStale ? 'textMuted' : 'text';
  return (
    <Column testID="next-station" gap="sm">
      <StationHeading label={t('live.next.title')} title={getStationName(checkpoint)} />
      <Row isWrapping gap="sm" align="flex-end" justify="space-between">
        <ClockFigure
          race={race}
          label={t('live.next.arrival')}
          timeMs={status === 'ahead' && expectedMs !== null ? roundScheduleMs(expectedMs) : null}
          placeholder={t(status === 'ahead' ? 'common.noValue' : 'live.next.due')}
          color={color}
        />
        <Column accessible gap="none">
          <Text variant="heading" color={color}>
            {formatDistance(remainingM)}
          </Text>
          {remainingGainM >= 1 && (
            <Text variant="bodyStrong" color={color}>
              {t('live.next.gain', {gain: formatElevation(remainingGainM)})}
            </Text>
          )}
          {remainingLossM >= 1 && (
            <Text variant="bodyStrong" color={color}>
              {t('live.next.loss', {loss: formatElevation(remainingLossM)})}
            </Text>
          )}
        </Column>
      </Row>
      {cutoffStation && (
        <CutoffLine
          race={race}
          station={cutoffStation}
          name={cutoffStation !== upcoming && getStationName(cutoffStation.checkpoint)}
          nowMs={nowMs}
          isCountdown={cutoffStation.status !== 'ahead'}
        />
      )}
    </Column>
  );
}

/** A station that the runner has not stopped at, although its listed distance is behind them. */
export function DueStation({plan: {race}, outlook: {next}, nowMs}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  return (
    <Column testID="due-station" gap="sm">
      <StationHeading label={t('live.next.near')} title={next.name} />
      <Text variant="bodyLarge">
        {t('live.next.further', {distance: formatDistance(next.maxRemainingM)})}
      </Text>
      {next.cutoffMs !== null && (
        <CutoffLine isCountdown race={race} station={next} nowMs={nowMs} />
      )}
    </Column>
  );
}

/** Most races close the exit of a station, so its cut-off matters until the runner has left. */
export function CurrentStation({plan: {race}, outlook: {current}, nowMs}) {
  const {t} = useTranslation();
  const {name, source, isNear, arrivalMs, stopS, cutoffMs} = current;
  const leaveByMs = Math.min(arrivalMs + stopS * 1000, cutoffMs ?? Infinity);
  const hasStop = leaveByMs > arrivalMs;
  return (
    <Column testID="current-station" gap="sm">
      <StationHeading
        label={t(isNear && source === 'gps' ? 'live.current.probable' : 'live.current.certain')}
        title={name}
      />
      <Column gap="none">
        <ClockFigure
          race={race}
          label={t(hasStop ? 'live.current.leaveBy' : 'live.current.arrived')}
          timeMs={hasStop ? leaveByMs : arrivalMs}
          color={hasStop && nowMs > leaveByMs ? 'warning' : 'text'}
        />
        {hasStop && (
          <Text color="textMuted">
            {t('live.current.arrival', {time: formatRaceTime(race, arrivalMs)})}
          </Text>
        )}
      </Column>
      {cutoffMs !== null && <CutoffLine isCountdown race={race} station={current} nowMs={nowMs} />}
    </Column>
  );
}
