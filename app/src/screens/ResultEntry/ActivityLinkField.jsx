import {useNavigation} from '@react-navigation/native';
import {listOtherParts} from '@ridgepace/shared';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  Field,
  ListGroup,
  ListRow,
  RadioList,
  SelectionIcon,
} from '../../components/index.js';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {formatDuration, formatRaceTime} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** Chooses the recordings of the race among `candidates`. `link` is the result of `useRecordingLink`. */
export function ActivityLinkField({
  race,
  candidates,
  activityId,
  link: {linked, chooseRecordings},
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const [first, ...extras] = linked;
  const activities = [...new Set([...candidates, ...linked])];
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
  const describeRecording = activity => ({
    title: getActivityTitle(activity),
    subtitle: t('results.activity.summary', {
      start: formatRaceTime(race, Date.parse(activity.startAt)),
      distance: formatDistance(activity.distanceM),
      time: formatDuration(activity.elapsedTimeS ?? activity.movingTimeS),
    }),
  });
  const options = [
    ...activities
      .filter(activity => !extras.includes(activity))
      .map(activity => ({value: activity.id, ...describeRecording(activity)})),
    activityId &&
      !first && {value: activityId, title: t('results.activity.missing'), onPress: undefined},
    {value: null, title: t('results.activity.none')},
  ].filter(Boolean);
  const otherParts = first
    ? [...new Set([...listOtherParts(race, first, candidates), ...extras])]
    : [];
  const togglePart = part =>
    chooseRecordings(
      extras.includes(part) ? linked.filter(other => other !== part) : [...linked, part],
    );
  return (
    <Column gap="md">
      <Field label={label}>
        <RadioList
          label={label}
          options={options}
          value={first?.id ?? activityId}
          onChange={id => chooseRecordings(activities.filter(activity => activity.id === id))}
        />
      </Field>
      {otherParts.length > 0 && (
        <Field label={t('results.activity.otherParts')}>
          <ListGroup>
            {otherParts.map(part => (
              <ListRow
                key={part.id}
                role="checkbox"
                aria-checked={extras.includes(part)}
                trailing={<SelectionIcon isSelected={extras.includes(part)} />}
                onPress={() => togglePart(part)}
                {...describeRecording(part)}
              />
            ))}
          </ListGroup>
        </Field>
      )}
      <Button variant="link" label={t('results.activity.importAnother')} onPress={openImport} />
    </Column>
  );
}
