import {useNavigation} from '@react-navigation/native';
import {getLocalDate} from '@ridgepace/shared';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import {Column, ListGroup, ListRow, LoadingState, Section} from '../../components/index.js';
import {useEstimateTrend} from '../../data/prediction/useEstimateDetails.js';
import {formatDate, formatDurationWithUnits} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {useTheme} from '../../theme/index.js';
import {TrendChart} from './TrendChart.jsx';

const formatDay = instant => formatDate(getLocalDate(instant), 'dayMonth');

function ChangeRow({change: {asOfMs, differenceS, kind, activity, race}, isCurrent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useUnitFormatters();
  const context = differenceS < 0 ? 'faster' : undefined;
  const target =
    (activity && ['ActivityDetail', {activityId: activity.id}]) ??
    (race && ['Analysis', {raceId: race.id}]);
  return (
    <ListRow
      testID="trend-change"
      icon={differenceS < 0 ? TrendingDown : TrendingUp}
      title={t(isCurrent ? 'prediction.trend.change' : 'prediction.trend.earlierChange', {
        context,
        duration: formatDurationWithUnits(differenceS),
        date: formatDay(asOfMs),
      })}
      subtitle={t(`prediction.trend.causes.${kind}`, {
        context,
        name: race?.name,
        date: activity && formatDay(activity.startAt),
        distance: activity && formatDistance(activity.distanceM),
      })}
      onPress={target && (() => navigation.navigate(...target))}
    />
  );
}

/** The estimate week by week, and why it last changed. Renders nothing until it has changed once. */
export function TrendSection({race}) {
  const {t} = useTranslation();
  const {spacing} = useTheme();
  const {trend, isLoading, error} = useEstimateTrend(race);
  const {weeks, latestChange} = trend;
  if (error || !latestChange) return null;
  return (
    <Section title={t('prediction.trend.title')}>
      {isLoading ? (
        <LoadingState height={310} />
      ) : (
        <ListGroup>
          <Column style={{paddingVertical: spacing.lg}}>
            <TrendChart weeks={weeks} />
          </Column>
          <ChangeRow
            change={latestChange}
            isCurrent={latestChange.asOfMs === weeks.at(-1).asOfMs}
          />
        </ListGroup>
      )}
    </Section>
  );
}
