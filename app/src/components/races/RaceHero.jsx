import {useIsFocused} from '@react-navigation/native';
import {getLocalWallClock, getRaceStartMs} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useForecastHighUpdates} from '../../data/prediction/useConditions.js';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {formatClockTime, formatDate, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {defineStyles} from '../../theme/index.js';
import {ContourLines} from '../charts/ContourLines.jsx';
import {RouteOutline} from '../charts/RouteOutline.jsx';
import {Column, Divider, HeroCard, Metric, MetricRow, Text} from '../index.js';
import {ExplanationSheet} from './explanation/ExplanationSheet.jsx';
import {FinishTimes} from './FinishTimes.jsx';
import {RaceBadges} from './RaceBadges.jsx';
import {RaceOutcome} from './RaceOutcome.jsx';

const ARTWORK_HEIGHT = 176;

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

/**
 * The lead card of Home and Race detail. `entry` comes from `groupRaces`; `caption` follows the
 * date, and `children` follow the totals.
 */
export function RaceHero({entry, course, caption, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {race, result} = entry;
  const times = useRaceTimes(race);
  useForecastHighUpdates(race, times.finishEstimate);
  // The sheet gives way to a screen that it opens, and returns with this one.
  const isFocused = useIsFocused();
  const [isExplaining, setIsExplaining] = useState(false);
  const isInOtherTimeZone = getLocalWallClock(getRaceStartMs(race)).time !== race.startTime;
  const startTime = isInOtherTimeZone
    ? t('races.timeAtRace', {time: formatClockTime(race.startTime)})
    : formatClockTime(race.startTime);
  // Without a course there are only contours: a drawn ridge would be mistaken for the race's profile.
  const artwork = (
    <View style={[styles.artwork, !race.course && styles.backdrop]}>
      {race.course ? (
        <RouteOutline line={course} height={ARTWORK_HEIGHT} padding={22} hasContours />
      ) : (
        <ContourLines />
      )}
    </View>
  );
  return (
    <>
      <HeroCard testID="race-hero" artwork={artwork}>
        <Column gap="sm">
          <RaceBadges entry={entry} hasFinishTime={false} />
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="heading">
              {race.name}
            </Text>
            <Text variant="bodyStrong" color="textMuted">
              {joinDetails([formatDate(race.date), startTime])}
            </Text>
            {caption ? <Text color="textMuted">{caption}</Text> : null}
          </Column>
        </Column>
        {result && <RaceOutcome race={race} result={result} />}
        <FinishTimes entry={entry} times={times} onExplain={() => setIsExplaining(true)} />
        <Divider />
        <RaceTotals race={race} />
        {children}
      </HeroCard>
      {isExplaining && isFocused && (
        <ExplanationSheet
          race={race}
          times={times}
          isPast={entry.phase === 'over'}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  artwork: {height: ARTWORK_HEIGHT, marginBottom: -spacing.xl},
  backdrop: {marginBottom: 2 * spacing.xl - ARTWORK_HEIGHT},
}));
