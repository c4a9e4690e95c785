import {useNavigation} from '@react-navigation/native';
import {isOwnActivity} from '@ridgepace/shared';
import Activity from 'lucide-react-native/icons/activity';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  ListGroup,
  ListRow,
  Notice,
  Section,
  Sheet,
  Text,
  useAction,
} from '../../components/index.js';
import {useHasSeparatedCopy} from '../../data/activities/useActivities.js';
import {useActivityActions} from '../../data/activities/useActivityActions.js';
import {useServices} from '../../data/contexts.js';
import {getOriginLabel} from '../../i18n/describeActivity.js';
import {formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const SOURCE_ICONS = {strava: Activity, health: Heart, live: Smartphone, manual: FileText};
const LINK_STYLE = {alignSelf: 'flex-start'};

function MemberRow({member, hasCopies, ...props}) {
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
  const editMember = () =>
    navigation.navigate('ActivityForm', {activityId: member.id, isCopy: true});
  return (
    <ListRow
      testID="activity-source"
      icon={SOURCE_ICONS[member.source]}
      title={getOriginLabel(member, healthStore.name)}
      subtitle={[member.deviceName, hasCopies && joinDetails(figures)].filter(Boolean).join('\n')}
      trailing={member.source === 'strava' ? stravaLink : undefined}
      onPress={hasCopies && isOwnActivity(member) ? editMember : undefined}
      {...props}
    />
  );
}

function SeparateButton({activity}) {
  const {t} = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const {separateActivity} = useActivityActions();
  const [separateMember] = useAction(async member => {
    await separateActivity(activity, member);
    setIsChoosing(false);
  });
  const {members} = activity;
  return (
    <>
      <Button
        variant="link"
        label={t('activities.detail.separate')}
        style={LINK_STYLE}
        onPress={() => (members.length > 2 ? setIsChoosing(true) : separateMember(members[1]))}
      />
      {isChoosing && (
        <Sheet title={t('activities.detail.separateTitle')} onClose={() => setIsChoosing(false)}>
          <Column gap="none">
            {members.map(member => (
              <MemberRow
                key={member.id}
                hasCopies
                member={member}
                trailing={undefined}
                onPress={() => separateMember(member)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

function SeparationNotice({activity}) {
  const {t} = useTranslation();
  const [rejoinActivity] = useAction(useActivityActions().rejoinActivity);
  if (!useHasSeparatedCopy(activity)) return null;
  return (
    <Notice message={t('activities.detail.separated')}>
      <Button
        variant="link"
        label={t('activities.detail.rejoin')}
        onPress={() => rejoinActivity(activity)}
      />
    </Notice>
  );
}

export function ActivitySources({activity}) {
  const {t} = useTranslation();
  const {members} = activity;
  const hasCopies = members.length > 1;
  return (
    <Section title={t('activities.detail.sources', {count: members.length})}>
      <ListGroup>
        {members.map(member => (
          <MemberRow key={member.id} member={member} hasCopies={hasCopies} />
        ))}
      </ListGroup>
      {hasCopies && (
        <Column gap="none">
          <Text variant="caption" color="textMuted">
            {t('activities.detail.copies')}
          </Text>
          <SeparateButton activity={activity} />
        </Column>
      )}
      <SeparationNotice activity={activity} />
      {members.some(member => member.source === 'strava') && (
        <Text variant="small" color="textMuted">
          {t('sources.strava.attribution')}
        </Text>
      )}
    </Section>
  );
}
