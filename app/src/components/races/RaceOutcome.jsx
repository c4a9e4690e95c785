import {compareWithTarget, getResultTotals} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {useStartPlan} from '../../data/results/useStartPlan.js';
import {describeVerdict} from '../../i18n/analysis/describeSummary.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Column, Text} from '../index.js';
import {DisplayDuration} from './DisplayDuration.jsx';

/** The finish time and its verdict, or the distance reached, for use inside a HeroCard. */
export function RaceOutcome({race, result}) {
  const {t} = useTranslation();
  const {formatDistance} = useUnitFormatters();
  const {isFinished, distanceM, elapsedS} = getResultTotals(race, result);
  const comparison = compareWithTarget(result, useStartPlan(race));
  return (
    <Column accessible gap="none" testID="race-result">
      <Text variant="caption" color="textMuted">
        {t('results.yourResult')}
      </Text>
      {isFinished ? (
        <>
          <DisplayDuration durationS={elapsedS} />
          {comparison.differenceS !== null && (
            <Text variant="bodyStrong" color={comparison.verdict === 'behind' ? 'text' : 'accent'}>
              {describeVerdict(comparison)}
            </Text>
          )}
        </>
      ) : (
        <Text variant="title">{t('results.dnfAt', {distance: formatDistance(distanceM)})}</Text>
      )}
    </Column>
  );
}
