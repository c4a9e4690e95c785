import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {Button, Column, Notice} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useRaceNowMs} from '../../data/live/recorder/useRecording.js';
import {formatRaceTime, formatScheduleTime} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {getMarginTone} from './getMarginTone.js';

const CLOCK_INTERVAL_MS = 5000;

/** Most races close the exit of a station, so its cut-off matters until the runner has certainly left. */
function StationStatus({race, stop}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const {checkpoint, timeMs, stopS, cutoffMs, isCurrent, isDue, isUnconfirmed} = stop;
  // Indoors there may be no fixes, so the margin follows the clock.
  const nowMs = useRaceNowMs(CLOCK_INTERVAL_MS);
  const marginS = ((cutoffMs ?? Infinity) - nowMs) / 1000;
  const departureMs = timeMs + stopS * 1000;
  const describeTime = (key, instantMs, formatTime = formatRaceTime) =>
    t(`live.current.${key}`, {time: formatTime(race, instantMs)});
  const sentences = [
    isCurrent && describeTime('arrival', timeMs),
    isCurrent &&
      stopS > 0 &&
      departureMs < (cutoffMs ?? Infinity) &&
      describeTime('departure', departureMs),
    !isCurrent &&
      t(isDue ? 'live.current.due' : 'live.current.left', {
        distance: formatDistance(stop.maxRemainingM),
      }),
    cutoffMs !== null &&
      describeTime(marginS < 0 ? 'closed' : 'cutoff', cutoffMs, formatScheduleTime),
  ];
  const currentState = isUnconfirmed ? 'probable' : 'certain';
  const nearbyState = isDue ? 'due' : 'left';
  return (
    <Notice
      icon={MapPin}
      tone={isCurrent || isDue ? getMarginTone(marginS) : 'neutral'}
      title={t(`live.current.titles.${isCurrent ? currentState : nearbyState}`, {
        name: checkpoint.name,
      })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** The checkpoint that the runner is at or may be at, with a button that confirms its location. */
export function StationNotice({race, stops}) {
  const {t} = useTranslation();
  const {correctProgress} = useLiveRaceActions();
  const stop =
    stops.findLast(candidate => candidate.isCurrent) ??
    stops.findLast(candidate => candidate.isUnconfirmed);
  if (!stop) return null;
  const {checkpoint, isConfirmed, isUnconfirmed} = stop;
  return (
    <Column gap="sm">
      {(stop.isPassed || stop.isDue) && <StationStatus race={race} stop={stop} />}
      {(isUnconfirmed || isConfirmed) && (
        <Button
          variant="secondary"
          label={t(isConfirmed ? 'live.current.withdraw' : 'live.current.confirm')}
          onPress={() => correctProgress({checkpointId: checkpoint.id, isWithdrawn: isConfirmed})}
        />
      )}
    </Column>
  );
}
