import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {Button, Card, Column, IconLabel, Text, useAction} from '../../components/index.js';
import {useActiveLinkCount} from '../../components/raceLinks/RaceLinkRows.jsx';
import {useDeviceCheck} from '../../data/live/recorder/useDeviceCheck.js';
import {useAreAlertsBlocked} from '../../data/live/recorder/useRecording.js';
import {usePositionSharing} from '../../data/live/sharing/usePositionSharing.js';
import {useOfflineMap} from '../../data/offlineMaps/useOfflineMap.js';
import {useCheckpoints} from '../../data/racePlan/useRacePlanRecords.js';
import {joinDetails} from '../../i18n/formatters.js';

const OPTIONAL_ITEM_NAMES = ['map', 'raceLinks', 'position', 'link'];

/** Each item is `{name, isMissing, requestChange}`, with an optional `message` and `isPending`. */
function useStartChecks({race, targetS, startMs}) {
  const map = useOfflineMap(race);
  const sharing = usePositionSharing({race, targetS, startMs});
  const hasRaceLinks = useActiveLinkCount(race.id) > 0;
  const hasCrew = useCheckpoints(race.id).some(checkpoint => checkpoint.hasCrewAccess);
  const navigation = useNavigation();
  const {t} = useTranslation();
  const longRaceKey = hasRaceLinks ? 'live.check.untilFinish' : 'live.check.longRace';
  return [
    {name: 'location', ...useDeviceCheck('location')},
    {name: 'notifications', ...useDeviceCheck('notifications'), isMissing: useAreAlertsBlocked()},
    {name: 'battery', ...useDeviceCheck('battery')},
    {name: 'storage', ...useDeviceCheck('storage')},
    {
      name: 'map',
      status: map && map.status !== 'checking' ? map.status : null,
      isMissing: map?.status !== 'ready',
      isPending: map?.status === 'downloading',
      message:
        ['downloading', 'failed'].includes(map?.status) &&
        t(`live.offlineMap.statuses.${map.status}`, {
          percent: Math.floor(100 * (map.fraction ?? 0)),
        }),
      requestChange: map?.downloadMap,
    },
    {
      name: 'raceLinks',
      status: hasCrew || hasRaceLinks ? 'offered' : null,
      isMissing: !hasRaceLinks,
      requestChange: () => navigation.navigate('RaceLinks', {raceId: race.id}),
    },
    {
      name: hasRaceLinks ? 'position' : 'link',
      isMissing: !sharing.isSharing,
      message: sharing.isRaceLongerThanLink && !sharing.isUntilFinish && t(longRaceKey),
      requestChange: sharing.startSharing,
    },
  ].filter(item => item.status !== null);
}

function MissingItem({item: {name, message, isPending, requestChange}}) {
  const {t} = useTranslation();
  const [fixItem, isFixing] = useAction(() => requestChange());
  return (
    <Column gap="sm">
      <IconLabel
        icon={CircleAlert}
        variant="bodyStrong"
        color={OPTIONAL_ITEM_NAMES.includes(name) ? 'text' : 'warning'}
        label={t(`live.check.items.${name}.title`)}
        hint={message || t(`live.check.items.${name}.message`)}
      />
      <Button
        isCompact
        variant="muted"
        label={t(`live.check.items.${name}.action`)}
        isPending={isPending || isFixing}
        onPress={fixItem}
      />
    </Column>
  );
}

/** What the phone needs for the race, with a button for each missing item. */
export function StartCheckCard(props) {
  const {t} = useTranslation();
  const items = useStartChecks(props);
  const readyItems = items.filter(item => !item.isMissing);
  return (
    <Card testID="start-check">
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {t('live.check.title')}
      </Text>
      {items.map(item => item.isMissing && <MissingItem key={item.name} item={item} />)}
      {readyItems.length > 0 && (
        <IconLabel
          icon={CircleCheck}
          variant="bodyStrong"
          color="accent"
          label={t('live.check.ready')}
          hint={joinDetails(readyItems.map(({name}) => t(`live.check.items.${name}.title`)))}
        />
      )}
    </Card>
  );
}
