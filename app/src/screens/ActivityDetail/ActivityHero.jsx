import {computeActivityPace, decodeLine} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {KIND_ICONS} from '../../components/activities/kindIcons.js';
import {ContourBackdrop} from '../../components/charts/ContourLines.jsx';
import {RouteOutline} from '../../components/charts/RouteOutline.jsx';
import {Badge, Column, HeroCard, Metric, MetricRow, Row, Text} from '../../components/index.js';
import {useMetricVariant} from '../../components/useMetricVariant.js';
import {formatActivityStart, getActivityTitle} from '../../i18n/describeActivity.js';
import {formatDuration} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

// Below this width, three metrics in the title size do not fit on one line.
const MIN_TITLE_METRICS_WIDTH = 375;

export function ActivityHero({activity, track}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatPaceValue} = useUnitFormatters();
  const {kind, distanceM, trackPolyline} = activity;
  const metricVariant = useMetricVariant(MIN_TITLE_METRICS_WIDTH);
  const paceSPerKm = computeActivityPace(activity);
  const line = useMemo(
    () => (trackPolyline ? decodeLine(trackPolyline) : track),
    [trackPolyline, track],
  );

  return (
    <HeroCard
      artwork={
        line?.lats ? <RouteOutline hasContours line={line} height={220} /> : <ContourBackdrop />
      }
    >
      <Column gap="sm">
        <Row isWrapping gap="sm">
          {/* Without a name, the kind is the title. */}
          {Boolean(activity.name) && (
            <Badge tone="accent" icon={KIND_ICONS[kind]} label={t(`activities.kinds.${kind}`)} />
          )}
          {activity.isRace && <Badge tone="warning" label={t('activities.race')} />}
          {activity.isIndoor && <Badge label={t('activities.indoor')} />}
        </Row>
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {getActivityTitle(activity)}
          </Text>
          <Text variant="bodyStrong" color="textMuted">
            {formatActivityStart(activity, 'full')}
          </Text>
        </Column>
      </Column>
      <MetricRow>
        {distanceM > 0 && (
          <Metric
            variant={metricVariant}
            label={t('activities.metrics.distance')}
            unit={unitLabels.distance}
            value={formatDistanceValue(distanceM, 2)}
          />
        )}
        <Metric
          variant={metricVariant}
          label={t(`activities.metrics.${kind === 'strength' ? 'duration' : 'movingTime'}`)}
          value={formatDuration(activity.movingTimeS)}
        />
        {paceSPerKm !== null && (
          <Metric
            variant={metricVariant}
            label={t('activities.metrics.pace')}
            unit={unitLabels.pace}
            value={formatPaceValue(paceSPerKm)}
          />
        )}
      </MetricRow>
    </HeroCard>
  );
}
