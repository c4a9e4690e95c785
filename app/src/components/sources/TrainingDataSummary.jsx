import {REFERENCE_RULES, selectReference} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {useActivities} from '../../data/activities/useActivities.js';
import {useNowMs} from '../../data/useClock.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {Text} from '../index.js';

export function TrainingDataSummary() {
  const {t} = useTranslation();
  const {units, formatDistance} = useUnitFormatters();
  const distance = formatDistance(REFERENCE_RULES.minDistanceM, units === 'km' ? 0 : 2);
  const {qualifyingCount} = selectReference({activities: useActivities(), nowMs: useNowMs()});
  const status = qualifyingCount < REFERENCE_RULES.minActivityCount ? 'insufficient' : 'sufficient';
  return (
    <Text color="textMuted">
      {t(`sources.import.${status}`, {...REFERENCE_RULES, distance, qualifyingCount})}
    </Text>
  );
}
