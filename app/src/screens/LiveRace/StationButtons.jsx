import {MINUTE_MS, findLaterCheckpoint} from '@ridgepace/shared';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, Text, useAction} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {CutoffLine} from './CutoffLine.jsx';

const UNDO_PERIOD_MS = 10 * MINUTE_MS;

/** `actionName` names one of the live race's passage actions, and by default the label too. */
function PassageButton({station, actionName, ...props}) {
  const {t} = useTranslation();
  const actions = useLiveRaceActions();
  const [savePassage] = useAction(() => actions[actionName](station.id));
  return <Button label={t(`live.taps.${actionName}`)} onPress={savePassage} {...props} />;
}

function ConfirmButton({station}) {
  const {t} = useTranslation();
  return (
    <PassageButton
      station={station}
      actionName="tapArrival"
      variant="secondary"
      label={t('live.current.confirm')}
    />
  );
}

function LaterArrivalButton({station}) {
  const {t} = useTranslation();
  return (
    <PassageButton
      station={station}
      actionName="tapArrival"
      variant="link"
      label={t('live.taps.laterArrival', {name: station.name})}
    />
  );
}

/** In, Out and their undo. While the fixes can time a station, they are needed only to locate it. */
export function StationButtons({recording, outlook, nowMs, isStale}) {
  const {stations, current, next} = outlook;
  const isManual = recording.isGpsOff || (isStale && !recording.details.guard.hold);
  const later = isManual && next && findLaterCheckpoint(outlook, nowMs);
  if (current) {
    const isTapped = current.source === 'tap';
    if (!isManual && !isTapped)
      return current.isNear && current.source === 'gps' && <ConfirmButton station={current} />;
    return (
      <Column gap="xs">
        <PassageButton station={current} actionName="tapDeparture" icon={LogOut} />
        {later && <LaterArrivalButton station={later} />}
        {isTapped && !later && (
          <PassageButton station={current} actionName="undoArrival" variant="link" />
        )}
      </Column>
    );
  }
  const last = stations.findLast(station => station.isReached);
  const canUndo = last?.departureSource === 'tap' && nowMs - last.departureMs < UNDO_PERIOD_MS;
  const canArrive = Boolean(next?.checkpoint) && (isManual || next.isNear);
  if (!canUndo && !canArrive) return null;
  return (
    <Column gap="xs">
      {canArrive && isManual && (
        <PassageButton station={next} actionName="tapArrival" icon={LogIn} />
      )}
      {later && <LaterArrivalButton station={later} />}
      {canArrive && !isManual && <ConfirmButton station={next} />}
      {canUndo && <PassageButton station={last} actionName="undoDeparture" variant="link" />}
    </Column>
  );
}

/** A station that counts as passed, for as long as it can still be ahead. */
export function PassedStationCard({plan: {race}, outlook: {stations}, nowMs}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const station = stations.find(({status, isNear}) => status === 'passed' && isNear);
  if (!station) return null;
  return (
    <Card testID="passed-station">
      <Column gap="xs">
        <Text variant="subheading">{t('live.passed', {name: station.name})}</Text>
        <Text>{t('live.next.further', {distance: formatDistance(station.maxRemainingM)})}</Text>
      </Column>
      {station.cutoffMs !== null && (
        <CutoffLine isCountdown race={race} station={station} nowMs={nowMs} />
      )}
      <Column gap="xs">
        <ConfirmButton station={station} />
        {station.source === 'tap' && (
          <PassageButton station={station} actionName="undoArrival" variant="link" />
        )}
      </Column>
    </Card>
  );
}
