import {useNavigation} from '@react-navigation/native';
import {SHARE_DURATION_MS} from '@ridgepace/shared';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {MAX_TARGET_OVERRUN} from '../../data/live/sharing/expiryNotifications.js';
import {useRaceLinks, useUntilFinish} from '../../data/raceLinks/useRaceLinks.js';
import {ListRow, SwitchRow, useAction} from '../index.js';

export const useActiveLinkCount = raceId =>
  useRaceLinks(raceId).filter(link => !link.isRevoked).length;

export function RaceLinksRow({raceId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useActiveLinkCount(raceId);
  return (
    <ListRow
      icon={Users}
      title={t('raceLinks.title')}
      subtitle={count > 0 ? t('raceLinks.linkCount', {count}) : t('raceLinks.hint')}
      onPress={() => navigation.navigate('RaceLinks', {raceId})}
    />
  );
}

/** Whether the race has links, and may outlast a follow link that has `remainingMs` left at its start. */
export function useIsUntilFinishOffered({raceId, targetS, remainingMs = SHARE_DURATION_MS}) {
  const [isUntilFinish] = useUntilFinish(raceId);
  const isWithinLink = targetS > 0 && targetS * 1000 * MAX_TARGET_OVERRUN < remainingMs;
  return useActiveLinkCount(raceId) > 0 && (isUntilFinish || !isWithinLink);
}

export function UntilFinishRow({raceId}) {
  const {t} = useTranslation();
  const [isUntilFinish, saveChoice] = useUntilFinish(raceId);
  const [changeChoice] = useAction(saveChoice);
  return (
    <SwitchRow
      icon={Flag}
      title={t('raceLinks.untilFinish.title')}
      subtitle={t('raceLinks.untilFinish.hint')}
      isOn={isUntilFinish}
      onChange={changeChoice}
    />
  );
}
