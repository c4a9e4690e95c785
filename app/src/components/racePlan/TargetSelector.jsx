import {HOUR_S, buildGoalFields} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {formatOdds} from '../../i18n/describeOdds.js';
import {joinDetails} from '../../i18n/formatters.js';
import {getEstimateName, getGoalName} from '../../i18n/racePlan/planLabels.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {defineStyles} from '../../theme/index.js';
import {Column, DenseText, Row, Text, Touchable, useAction} from '../index.js';

// Three-digit hours do not fit a third of a narrow phone as a heading.
const MAX_HEADING_S = 99 * HOUR_S;

function TargetTile({name, finishS, odds, isSelected, isWide, onPress}) {
  const styles = useStyles();
  const time = formatFinishTime(finishS);
  const color = isSelected ? 'background' : 'text';
  const captionColor = isSelected ? 'background' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails([name, time, odds])}
      style={[styles.tile, isWide ? styles.wide : styles.narrow, isSelected && styles.selected]}
      onPress={onPress}
    >
      <DenseText>
        <Text variant="captionStrong" color={captionColor}>
          {name}
        </Text>
        <Text variant={isWide || finishS > MAX_HEADING_S ? 'subheading' : 'heading'} color={color}>
          {time}
        </Text>
        {odds ? (
          <Text variant="caption" color={captionColor} align="center">
            {odds}
          </Text>
        ) : null}
      </DenseText>
    </Touchable>
  );
}

/** The goals side by side with their odds, and the estimate. A tap makes one the target, also in mid-race. */
export function TargetSelector({planning: {race, schedules, times}}) {
  const {t} = useTranslation();
  const {savePlanFields} = useRacePlanActions(race.id);
  const {goals, estimate, target, packing} = schedules;
  const [selectTarget] = useAction(goalS =>
    savePlanFields(
      buildGoalFields(
        goals.map(goal => goal.goalS),
        goalS,
      ),
    ),
  );
  const isEstimateBelow = goals.length > 1;
  const estimateTile = estimate && (
    <TargetTile
      isWide={isEstimateBelow}
      name={getEstimateName(estimate)}
      finishS={estimate.finishS}
      isSelected={estimate === target}
      onPress={() => selectTarget(null)}
    />
  );
  const oddsHintKey =
    packing === target ? 'racePlan.goal.targetHintWithOdds' : 'racePlan.goal.targetHintFastGoal';
  return (
    <Column gap="sm">
      <Column role="radiogroup" aria-label={t('racePlan.goal.target')} gap="sm">
        <Row gap="sm" align="stretch">
          {goals.map(({goalS, isTarget, schedule}, index) => (
            <TargetTile
              key={goalS}
              name={getGoalName(index, goals.length)}
              finishS={goalS}
              odds={formatOdds(times.finishEstimate, goalS, schedule.extraStopS)}
              isSelected={isTarget}
              onPress={() => selectTarget(goalS)}
            />
          ))}
          {!isEstimateBelow && estimateTile}
        </Row>
        {isEstimateBelow && estimateTile}
      </Column>
      <Text variant="caption" color="textMuted">
        {t(estimate ? oddsHintKey : 'racePlan.goal.targetHint')}
      </Text>
    </Column>
  );
}

const useStyles = defineStyles(({colors, radii, spacing}) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  narrow: {flex: 1, gap: 2, paddingHorizontal: spacing.xs},
  wide: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  selected: {backgroundColor: colors.text},
}));
