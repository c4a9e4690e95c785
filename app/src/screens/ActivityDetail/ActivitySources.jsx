import {useNavigation} from '@react-navigation/native';
import {isOwnActivity} from '@ridgepace/shared';
import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {Button, ListGroup, ListRow, Section, Text, useAction} from '../../components/index.js';
import {useActivityActions} from '../../data/activities/useActivityActions.js';
import {useServices} from '../../data/contexts.js';
import {getOriginLabel} from '../../i18n/describeActivity.js';
import {formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const SOURCE_ICONS = {strava: Activity, health: Heart, live: Smartphone, manual: FileText};

function MemberRow({member, hasCopies}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {healthStore} = useServices();
  const {formatDistance} = useUnitFormatters();
  const [openOnStrava] = useAction(useActivityActions().openOnStrava);
  const figures = [
    member.distanceM > 0 && formatDistance(member.distanceM, 2),
    formatDuration(member.movingTimeS),
  ];
  const stravaLink = (
    <Button
      role="link"
      variant="link"
      label={t('activities.detail.viewOnStrava')}
      onPress={() => openOnStrava(member)}
    />
  );
  const editMember = () => navigation.navigate('ActivityForm', {activityId: member.id});
  return (
    <ListRow
      testID="activity-source"
      icon={SOURCE_ICONS[member.source]}
      title={getOriginLabel(member, healthStore.name)}
      subtitle={[member.deviceName, hasCopies && joinDetails(figures)].filter(Boolean).join('\n')}
      trailing={member.source === 'strava' ? stravaLink : undefined}
      onPress={hasCopies && isOwnActivity(member) ? editMember : undefined}
    />
  );
}

export function ActivitySources({activity: {members}}) {
  const {t} = useTranslation();
  const hasCopies = members.length > 1;
  return (
    <Section title={t('activities.detail.sources', {count: members.length})}>
      <ListGroup>
        {members.map(member => (
          <MemberRow key={member.id} member={member} hasCopies={hasCopies} />
        ))}
      </ListGroup>
      {hasCopies && (
        <Text variant="caption" color="textMuted">
          {t('activities.detail.copies')}
        </Text>
      )}
      {members.some(member => member.source === 'strava') && (
        <Text variant="small" color="textMuted">
          {t('sources.strava.attribution')}
        </Text>
      )}
    </Section>
  );
}
