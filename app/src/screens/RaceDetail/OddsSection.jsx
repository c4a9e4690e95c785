import {clampNumber, computeFinishOdds} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Column, ListGroup, Row, Section, Text} from '../../components/index.js';
import {formatOdds} from '../../i18n/describeOdds.js';
import {formatDurationWithUnits, joinDetails} from '../../i18n/formatters.js';
import {getGoalName} from '../../i18n/racePlan/planLabels.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {defineStyles} from '../../theme/index.js';

const SEGMENT_COUNT = 10;

/** Ten segments, of which the first and the last are at most half decided: no outcome is certain. */
function OddsMeter({odds}) {
  const styles = useStyles();
  const filledCount = clampNumber(Math.round(SEGMENT_COUNT * odds), 0.5, SEGMENT_COUNT - 0.5);
  return (
    <Row aria-hidden gap="xs">
      {Array.from({length: SEGMENT_COUNT}, (_, index) => (
        <View key={index} style={styles.segment}>
          <View
            style={[styles.fill, {width: `${100 * clampNumber(filledCount - index, 0, 1)}%`}]}
          />
        </View>
      ))}
    </Row>
  );
}

/** The chance of each goal and of the time limit. `planning` is the result of `useRaceSchedules`. */
export function OddsSection({planning: {times, schedules}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {finishEstimate} = times;
  if (!schedules || !finishEstimate) return null;
  const {extraStopS, legs} = schedules.estimate;
  const rows = [
    ...schedules.goals.map(({goalS}, index) => ({
      name: getGoalName(index, schedules.goals.length),
      timeS: goalS,
    })),
    {name: t('prediction.odds.limit'), timeS: legs.at(-1).cutoffS},
  ].filter(row => row.timeS > 0);
  if (rows.length === 0) return null;

  return (
    <Section title={t('prediction.odds.title')}>
      <ListGroup>
        {rows.map(({name, timeS}) => (
          <Column key={name} accessible gap="sm" testID="odds-row" style={styles.row}>
            <Row isWrapping justify="space-between" style={{rowGap: 0}}>
              <Text variant="bodyStrong">{joinDetails([name, formatFinishTime(timeS)])}</Text>
              <Text>{formatOdds(finishEstimate, timeS, extraStopS)}</Text>
            </Row>
            <OddsMeter odds={computeFinishOdds(finishEstimate, timeS - extraStopS)} />
          </Column>
        ))}
      </ListGroup>
      {extraStopS >= 60 && (
        <Text variant="caption" color="textMuted">
          {t('prediction.odds.withStops', {duration: formatDurationWithUnits(extraStopS)})}
        </Text>
      )}
    </Section>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  row: {paddingTop: spacing.md, paddingBottom: spacing.lg},
  segment: {
    flex: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {height: 8, backgroundColor: colors.accent},
}));
