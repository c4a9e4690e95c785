import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RouteOutline} from '../../components/charts/RouteOutline.jsx';
import {
  Column,
  Divider,
  HeroCard,
  Metric,
  MetricRow,
  RidgeArtwork,
  Text,
} from '../../components/index.js';
import {formatDate} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {PredictionSummary} from '../RacePlan/PredictionSummary.jsx';
import {RaceBadges} from '../Races/RaceBadges.jsx';

function RaceTotals({race}) {
  const {t} = useTranslation();
  const {unitLabels, formatDistanceValue, formatElevationValue} = useUnitFormatters();
  const totals = [
    {name: 'distance', unit: unitLabels.distance, value: formatDistanceValue(race.distanceM)},
    {name: 'gain', unit: unitLabels.elevation, value: formatElevationValue(race.elevGainM)},
    {name: 'loss', unit: unitLabels.elevation, value: formatElevationValue(race.elevLossM)},
  ];
  return (
    <MetricRow>
      {totals.map(({name, ...metric}) => (
        <Metric key={name} testID={`race-${name}`} label={t(`races.metrics.${name}`)} {...metric} />
      ))}
    </MetricRow>
  );
}

/** The lead card of Home and Race detail. `entry` is `{race, result, status}`; `children` follow the totals. */
export function RaceHero({entry, course, today, hasName, children}) {
  const styles = useStyles();
  const {race} = entry;
  const artwork = race.course ? (
    <RouteOutline line={course} height={176} padding={22} hasContours />
  ) : (
    <RidgeArtwork height={160} />
  );
  return (
    <HeroCard testID="race-hero" artwork={<View style={styles.artwork}>{artwork}</View>}>
      <Column gap="sm">
        <RaceBadges entry={entry} today={today} />
        <Column gap="xs">
          {hasName && (
            <Text role="heading" aria-level={2} variant="heading">
              {race.name}
            </Text>
          )}
          <Text variant="subheading" color={hasName ? 'textMuted' : 'text'}>
            {[formatDate(race.date), race.startTime].join(' · ')}
          </Text>
        </Column>
      </Column>
      <PredictionSummary race={race} />
      <Divider />
      <RaceTotals race={race} />
      {children}
    </HeroCard>
  );
}

const useStyles = defineStyles(({spacing}) => ({artwork: {marginBottom: -spacing.xl}}));
