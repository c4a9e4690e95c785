import {useNavigation} from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {Button, Field, Icon, ListGroup, ListRow} from '../../components/index.js';
import {useActivity} from '../../data/activities/useActivities.js';
import {formatDateTime, formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

function OptionRow({isSelected, ...props}) {
  const icon = isSelected
    ? {icon: CircleCheck, color: 'accent'}
    : {icon: Circle, color: 'textMuted'};
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon size={24} {...icon} />}
      {...props}
    />
  );
}

/** Chooses the recording of the race among `candidates`. `onChange` receives an activity or null. */
export function ActivityLinkField({candidates, activityId, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const linkedActivity = useActivity(activityId);
  const activities = [...new Set([...candidates, linkedActivity].filter(Boolean))];
  const label = t('results.activity.label');
  const openImport = () => navigation.navigate('ImportActivities');

  if (activities.length === 0 && !activityId) {
    return (
      <Field label={label} hint={t('results.activity.hint')}>
        <ListGroup>
          <ListRow
            icon={Download}
            title={t('results.activity.import')}
            subtitle={t('results.activity.noneFound')}
            onPress={openImport}
          />
        </ListGroup>
      </Field>
    );
  }
  return (
    <Field label={label}>
      <ListGroup role="radiogroup" aria-label={label}>
        {activities.map(activity => (
          <OptionRow
            key={activity.id}
            title={activity.name ?? t(`prediction.reference.kinds.${activity.kind}`)}
            subtitle={t('results.activity.summary', {
              start: formatDateTime(activity.startAt, 'weekday'),
              distance: formatDistance(activity.distanceM),
              time: formatDuration(activity.elapsedTimeS ?? activity.movingTimeS),
            })}
            isSelected={activity === linkedActivity}
            onPress={() => onChange(activity)}
          />
        ))}
        {activityId && !linkedActivity && (
          <OptionRow isSelected title={t('results.activity.missing')} />
        )}
        <OptionRow
          title={t('results.activity.none')}
          isSelected={!activityId}
          onPress={() => onChange(null)}
        />
      </ListGroup>
      <Button variant="link" label={t('results.activity.importAnother')} onPress={openImport} />
    </Field>
  );
}
