import {RACE_LINK_ROLES} from '@ridgepace/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {EmailConfirmationNotice} from '../../components/account/EmailConfirmationNotice.jsx';
import {ListGroup, Notice, Screen, Text} from '../../components/index.js';
import {
  UntilFinishRow,
  useActiveLinkCount,
  useIsUntilFinishOffered,
} from '../../components/raceLinks/RaceLinkRows.jsx';
import {PlanScreenFrame} from '../../components/racePlan/PlanScreenFrame.jsx';
import {useRaceLinkActions} from '../../data/raceLinks/useRaceLinks.js';
import {formatDateTime} from '../../i18n/formatters.js';
import {RoleCard} from './RoleCard.jsx';

function RaceLinksContent({planning: {race, schedules}, screenProps}) {
  const {t} = useTranslation();
  const actions = useRaceLinkActions(race);
  const linkCount = useActiveLinkCount(race.id);
  const isUntilFinishOffered = useIsUntilFinishOffered({
    raceId: race.id,
    targetS: schedules?.packing.finishS,
  });
  const isUnconfirmed = !actions.canCreate && !actions.isTooEarly;
  return (
    <Screen {...screenProps}>
      <Text variant="bodyLarge">
        {t(isUnconfirmed ? 'raceLinks.needsConfirmation' : 'raceLinks.introduction')}
      </Text>
      {isUnconfirmed && <EmailConfirmationNotice />}
      {actions.isTooEarly && (
        <Notice
          icon={CalendarClock}
          message={t('raceLinks.availableFrom', {
            time: formatDateTime(actions.availableFromMs, 'medium'),
          })}
        />
      )}
      {actions.isOutdated && linkCount > 0 && (
        <Notice icon={WifiOff} message={t('raceLinks.outdated')} />
      )}
      {RACE_LINK_ROLES.map(role => (
        <RoleCard key={role} raceId={race.id} role={role} actions={actions} />
      ))}
      {isUntilFinishOffered && (
        <ListGroup>
          <UntilFinishRow raceId={race.id} />
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted">
        {t('raceLinks.footnote')}
      </Text>
    </Screen>
  );
}

export function RaceLinksScreen({route}) {
  const {t} = useTranslation();
  return (
    <PlanScreenFrame {...route.params} title={t('raceLinks.title')} Content={RaceLinksContent} />
  );
}
