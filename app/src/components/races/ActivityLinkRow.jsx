import {useNavigation} from '@react-navigation/native';
import {getLocalDate} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {formatDate, formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ListRow, Text} from '../index.js';

/** A list row with the totals of `activity` that opens it. `note` says why it is listed. */
export function ActivityLinkRow({activity, note, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  return (
    <ListRow
      title={getActivityTitle(activity)}
      subtitle={joinDetails([
        formatDate(getLocalDate(activity.startAt), 'dayMonth'),
        formatDistance(activity.distanceM),
        formatDuration(activity.movingTimeS),
        activity.elevGainM > 0 &&
          t('activities.gain', {elevation: formatElevation(activity.elevGainM)}),
      ])}
      onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}
      {...props}
    >
      {note ? <Text variant="captionStrong">{note}</Text> : null}
    </ListRow>
  );
}
