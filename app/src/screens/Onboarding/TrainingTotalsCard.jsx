import {DAY_MS, REFERENCE_RULES, sumBy} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Card, Metric, MetricRow} from '../../components/index.js';
import {TrainingDataSummary} from '../../components/sources/TrainingDataSummary.jsx';
import {useActivities} from '../../data/activities/useActivities.js';
import {useNowMs} from '../../data/useClock.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** The totals of the period that predictions use, and whether it has enough activities. */
export function TrainingTotalsCard() {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const fromMs = useNowMs() - REFERENCE_RULES.windowDays * DAY_MS;
  const activities = useActivities().filter(({startAt}) => Date.parse(startAt) >= fromMs);
  const sumField = name => sumBy(activities, activity => activity[name]);
  return (
    <Card>
      <MetricRow>
        <Metric
          variant="title"
          color="accent"
          label={t('activities.metrics.distance')}
          unit={unitLabels.distance}
          value={formatDistanceValue(sumField('distanceM'), 0)}
        />
        <Metric
          variant="title"
          label={t('activities.metrics.elevGainM')}
          unit={unitLabels.elevation}
          value={formatElevationValue(sumField('elevGainM'))}
        />
      </MetricRow>
      <TrainingDataSummary />
    </Card>
  );
}
