import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import Share2 from 'lucide-react-native/icons/share-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  ListGroup,
  ListRow,
  Notice,
  SwitchRow,
  requestConfirmation,
  useAction,
} from '../../components/index.js';
import {
  RaceLinksRow,
  UntilFinishRow,
  useActiveLinkCount,
  useIsUntilFinishOffered,
} from '../../components/raceLinks/RaceLinkRows.jsx';
import {usePositionSharing} from '../../data/live/sharing/usePositionSharing.js';
import {describeError} from '../../i18n/describeError.js';
import {formatRaceTime} from '../../i18n/formatters.js';
import {RenewLinkButton} from './RenewLinkButton.jsx';

/** The "Share position" switch of a live race, with the state of the link and of the connection. */
export function SharePositionCard({race, targetS, startMs}) {
  const {t} = useTranslation();
  const sharing = usePositionSharing({race, targetS, startMs});
  const {isSharing, isOnline, linkStatus, queuedCount} = sharing;
  const hasRaceLinks = useActiveLinkCount(race.id) > 0;
  const isUntilFinishOffered = useIsUntilFinishOffered({
    raceId: race.id,
    targetS: sharing.isRenewable ? null : targetS,
    remainingMs: sharing.remainingAtStartMs,
  });
  const isExtended = linkStatus === 'extended';
  const [startError, setStartError] = useState(null);
  const [openShareSheet] = useAction(sharing.openShareSheet);
  const [startSharing, isStarting] = useAction(() => {
    setStartError(null);
    return sharing.startSharing().catch(setStartError);
  });
  const [stopSharing] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.stop.title'),
      message: t(hasRaceLinks ? 'sharing.stop.messageWithRaceLinks' : 'sharing.stop.message'),
      confirmLabel: t('sharing.stop.confirm'),
      cancelLabel: t('sharing.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await sharing.stopSharing();
  });

  const [renewLink, isRenewing] = useAction(sharing.startSharing);

  function selectSubtitleKey() {
    if (isExtended) return 'sharing.extended';
    if (isSharing) return sharing.isUntilFinish ? 'sharing.onUntilFinish' : 'sharing.on';
    if (isStarting) return 'sharing.starting';
    return hasRaceLinks ? 'sharing.offWithRaceLinks' : 'sharing.off';
  }

  return (
    <Column gap="sm" testID="share-position">
      <ListGroup>
        <SwitchRow
          icon={Radio}
          title={t('sharing.title')}
          subtitle={t(selectSubtitleKey(), {time: formatRaceTime(race, sharing.expiresAtMs)})}
          isOn={isSharing || isStarting}
          isDisabled={isStarting && !isSharing}
          onChange={isOn => (isOn ? startSharing() : stopSharing())}
        />
        {isSharing && !isExtended && (
          <ListRow icon={Share2} title={t('sharing.sendLink')} onPress={openShareSheet} />
        )}
        {isExtended && (
          <ListRow
            icon={Share2}
            title={t('sharing.renewal.action')}
            isDisabled={isRenewing}
            onPress={renewLink}
          />
        )}
        {isUntilFinishOffered && <UntilFinishRow raceId={race.id} />}
        {(hasRaceLinks || sharing.isRaceLongerThanLink) && <RaceLinksRow raceId={race.id} />}
      </ListGroup>
      {startError && !isSharing && (
        <Notice tone="danger" title={t('sharing.notStarted')} message={describeError(startError)} />
      )}
      {!isOnline && isSharing && queuedCount > 0 && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t('sharing.offline.title')}
          message={t('sharing.offline.queued', {count: queuedCount})}
        />
      )}
      {!isOnline && linkStatus === 'none' && sharing.isStopQueued && !startError && (
        <Notice icon={WifiOff} message={t('sharing.offline.stopQueued')} />
      )}
      {sharing.isRaceLongerThanLink &&
        (!sharing.isUntilFinish || sharing.isRenewable) &&
        (linkStatus === 'none' || (linkStatus === 'active' && sharing.isRenewable)) && (
          <Notice
            icon={Clock}
            message={t(sharing.isRenewable ? 'sharing.renewal.early' : 'sharing.longRace')}
          >
            {sharing.isRenewable && <RenewLinkButton onRenew={sharing.startSharing} />}
          </Notice>
        )}
    </Column>
  );
}
