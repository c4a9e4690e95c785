import {useNavigation} from '@react-navigation/native';
import {getLocalDate, isOwnActivity} from '@ridgepace/shared';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Card, Column, Row, Text} from '../../components/index.js';
import {useServices} from '../../data/contexts.js';
import {getActivityTitle, getOriginLabel} from '../../i18n/describeActivity.js';
import {formatDate, formatDuration, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {ActivityThumbnail} from './ActivityThumbnail.jsx';

export const HistoryItem = memo(function HistoryItem({activity}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {healthStore} = useServices();
  const navigation = useNavigation();
  const {formatDistance, formatElevation} = useUnitFormatters();
  const {id, startAt, distanceM, movingTimeS, elevGainM, members} = activity;
  const originLabels = new Set(
    members
      .filter(member => !isOwnActivity(member))
      .map(member => getOriginLabel(member, healthStore.name)),
  );
  const [leadFigure, ...otherFigures] = [
    distanceM > 0 && formatDistance(distanceM),
    formatDuration(movingTimeS),
    elevGainM > 0 && t('activities.gain', {elevation: formatElevation(elevGainM)}),
  ].filter(Boolean);

  return (
    <Card
      testID="activity-row"
      style={styles.card}
      onPress={() => navigation.navigate('ActivityDetail', {activityId: id})}
    >
      <ActivityThumbnail activity={activity} />
      <Column flex={1} gap="none">
        <Row gap="sm" justify="space-between">
          <Text variant="bodyStrong" numberOfLines={2}>
            {getActivityTitle(activity)}
          </Text>
          {activity.isExcluded && <Badge label={t('activities.excluded')} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {joinDetails([formatDate(getLocalDate(startAt), 'weekdayDayMonth'), ...originLabels])}
        </Text>
        <Row isWrapping gap="none" align="baseline" style={styles.figures}>
          <Text variant="subheading">{leadFigure}</Text>
          {otherFigures.map((figure, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {figure}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
});

const useStyles = defineStyles(({spacing}) => ({
  card: {flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, padding: spacing.md},
  figures: {marginTop: spacing.xs, columnGap: spacing.md},
}));
