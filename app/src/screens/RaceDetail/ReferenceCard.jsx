import {useNavigation} from '@react-navigation/native';
import {REFERENCE_RULES, classifyTerrain, getLocalDate} from '@ridgepace/shared';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../../components/index.js';
import {getActivityTitle} from '../../i18n/describeActivity.js';
import {formatDate, formatDuration, formatNumber, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function ReferenceCard({race, reference, prediction}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance, formatElevation, formatPace} = useUnitFormatters();
  const {activity, refTimeS, refEffortKm} = reference;
  const terrainClass = classifyTerrain(race);
  return (
    <ListGroup>
      {activity && (
        <ListRow
          testID="reference-activity"
          icon={Footprints}
          title={getActivityTitle(activity)}
          subtitle={joinDetails([
            formatDate(getLocalDate(activity.startAt), 'dayMonth'),
            formatDistance(activity.distanceM),
            formatDuration(activity.movingTimeS),
            activity.elevGainM > 0 &&
              t('activities.gain', {elevation: formatElevation(activity.elevGainM)}),
          ])}
          onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}
        />
      )}
      <ListRow
        icon={Gauge}
        title={t('prediction.reference.pace', {pace: formatPace(refTimeS / refEffortKm)})}
        subtitle={t('prediction.reference.paceHint', {windowDays: REFERENCE_RULES.windowDays})}
      />
      <ListRow
        icon={SlidersHorizontal}
        title={t(`prediction.calibration.${terrainClass}.title`, {
          factor: formatNumber(prediction.factor, 2),
        })}
        subtitle={t(`prediction.calibration.${terrainClass}.races`, {
          count: prediction.calibratedRaceCount,
        })}
      />
    </ListGroup>
  );
}
