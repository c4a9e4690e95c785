import {useIsFocused} from '@react-navigation/native';
import {getLocalWallClock, getRaceStartMs} from '@ridgepace/shared';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useForecastHighUpdates} from '../../data/prediction/useConditions.js';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {formatClockTime, formatDate, joinDetails} from '../../i18n/formatters.js';
import {defineStyles} from '../../theme/index.js';
import {ContourLines} from '../charts/ContourLines.jsx';
import {RouteOutline} from '../charts/RouteOutline.jsx';
import {Column, HeroCard, Text} from '../index.js';
import {ExplanationSheet} from './explanation/ExplanationSheet.jsx';
import {FinishTimes} from './FinishTimes.jsx';
import {RaceBadges} from './RaceBadges.jsx';
import {RaceOutcome} from './RaceOutcome.jsx';

const ARTWORK_HEIGHT = 176;

/**
 * The lead card of Home and Race detail. `entry` comes from `groupRaces`; `caption` follows the
 * date, and `children` follow the times.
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
  backdrop: {marginBottom: -ARTWORK_HEIGHT},
}));
