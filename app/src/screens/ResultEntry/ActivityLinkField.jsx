import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {Button, Field, ListGroup, ListRow, RadioList} from '../../components/index.js';
import {useActivity} from '../../data/activities/useActivities.js';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {formatDuration, formatRaceTime} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** Chooses the recording of the race among `candidates`. `onChange` receives an activity or null. */
export function ActivityLinkField({race, candidates, activityId, onChange}) {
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
  const options = [
    ...activities.map(activity => ({
      value: activity.id,
      title: getActivityTitle(activity),
      subtitle: t('results.activity.summary', {
        start: formatRaceTime(race, Date.parse(activity.startAt)),
        distance: formatDistance(activity.distanceM),
        time: formatDuration(activity.elapsedTimeS ?? activity.movingTimeS),
      }),
    })),
    activityId &&
      !linkedActivity && {
        value: activityId,
        title: t('results.activity.missing'),
        onPress: undefined,
      },
    {value: null, title: t('results.activity.none')},
  ].filter(Boolean);
  return (
    <Field label={label}>
      <RadioList
        label={label}
        options={options}
        value={linkedActivity?.id ?? activityId}
        onChange={id => onChange(activities.find(activity => activity.id === id) ?? null)}
      />
      <Button variant="link" label={t('results.activity.importAnother')} onPress={openImport} />
    </Field>
  );
}
