import {isStationReachable} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, Sheet, Text, useAction} from '../../components/index.js';
import {PassageSheet} from '../../components/races/PassageSheet.jsx';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {formatRaceTime, formatScheduleTime, joinDetails} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

function describeTimes(race, {arrivalMs, departureMs, expectedMs, isReached, isEstimated}) {
  const describeTime = (key, timeMs, formatTime = formatRaceTime) =>
    timeMs !== null && i18n.t(`live.passages.times.${key}`, {time: formatTime(race, timeMs)});
  return (
    joinDetails([
      describeTime(isEstimated ? 'estimated' : 'arrival', arrivalMs),
      describeTime('departure', departureMs),
      describeTime('expected', expectedMs, formatScheduleTime),
    ]) ||
    (isReached && i18n.t('live.passages.noTime'))
  );
}

const listMeasuredTimesMs = stations =>
  stations
    .filter(station => !station.isEstimated)
    .flatMap(({arrivalMs, departureMs}) => [arrivalMs, departureMs])
    .filter(timeMs => timeMs !== null);

/** Lists the times at each checkpoint, and edits one. */
export function PassagesSheet({recording, plan: {race}, outlook: {stations}, nowMs, onClose}) {
  const {t} = useTranslation();
  const {correctPassage, rejectPassage} = useLiveRaceActions();
  const [editedId, setEditedId] = useState(null);
  const editedIndex = stations.findIndex(({id}) => id === editedId);
  const [rejectEdited] = useAction(async () => {
    await rejectPassage(editedId);
    setEditedId(null);
  });

  const isEditable = station =>
    nowMs >= recording.startMs &&
    (station.source !== null || isStationReachable(station, recording.details.progress, nowMs));

  if (editedIndex >= 0) {
    const station = stations[editedIndex];
    return (
      <PassageSheet
        race={race}
        title={station.name}
        passage={station}
        bounds={{
          fromMs: listMeasuredTimesMs(stations.slice(0, editedIndex)).at(-1) ?? recording.startMs,
          toMs: listMeasuredTimesMs(stations.slice(editedIndex + 1))[0] ?? nowMs,
        }}
        onSave={times => correctPassage(editedId, {...times, distanceM: station.distanceM})}
        onReject={station.source && rejectEdited}
        onClose={() => setEditedId(null)}
      />
    );
  }
  return (
    <Sheet title={t('live.passages.title')} onClose={onClose}>
      <Text color="textMuted">{t('live.passages.explanation')}</Text>
      <ListGroup>
        {stations.slice(0, -1).map(station => (
          <ListRow
            key={station.id}
            title={station.name}
            subtitle={describeTimes(race, station)}
            onPress={isEditable(station) ? () => setEditedId(station.id) : undefined}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
