import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, Sheet, Text} from '../../components/index.js';
import {useLiveRaceActions} from '../../data/live/race/useLiveRace.js';
import {useProgressCorrections} from '../../data/live/race/useProgressCorrections.js';
import {describeCorrection} from '../../i18n/describeCorrection.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const INITIAL_NEIGHBOUR_COUNT = 2;
const EXPANSION_FACTOR = 4;

function selectExplanationKey(correctionCount, hasCourse) {
  if (correctionCount === 0) return 'unavailable';
  if (!hasCourse) return 'markers';
  return correctionCount === 1 ? 'onlyPass' : 'passes';
}

export function ProgressCorrectionSheet({recording, plan, onClose}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {correctProgress} = useLiveRaceActions();
  const {corrections, nearestIndex} = useProgressCorrections({recording, plan}, formatters.units);
  const [neighbourCount, setNeighbourCount] = useState(INITIAL_NEIGHBOUR_COUNT);
  const {hasCourse} = plan.profile;
  const shown = corrections.filter((_, index) => Math.abs(index - nearestIndex) <= neighbourCount);

  function selectCorrection(correction) {
    correctProgress(correction);
    onClose();
  }

  return (
    <Sheet title={t('live.correction.title')} onClose={onClose}>
      <Text color="textMuted">
        {t(`live.correction.explanations.${selectExplanationKey(corrections.length, hasCourse)}`)}
      </Text>
      <Column gap="sm">
        {shown.map((correction, index) => {
          const isCurrent = hasCourse && correction === corrections[nearestIndex];
          return (
            <Button
              key={index}
              variant={isCurrent ? 'primary' : 'muted'}
              icon={isCurrent ? Check : undefined}
              label={describeCorrection(correction, plan, formatters)}
              onPress={() => selectCorrection(correction)}
            />
          );
        })}
        {shown.length < corrections.length && (
          <Button
            variant="secondary"
            label={t('live.correction.more')}
            onPress={() => setNeighbourCount(neighbourCount * EXPANSION_FACTOR)}
          />
        )}
      </Column>
    </Sheet>
  );
}
