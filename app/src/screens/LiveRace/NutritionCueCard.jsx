import {computeNutritionCue, convertToMetric, getActiveS} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Card, Column, Metric, MetricRow, Text} from '../../components/index.js';
import {useNutritionSettings} from '../../data/racePlan/useRacePlanRecords.js';
import {useRecordingNowMs} from '../../data/live/recorder/useRecording.js';
import {formatDurationWithUnits, formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

// The period of the cue until there is a pace from which to time the next kilometre or mile.
const DEFAULT_PERIOD_S = 600;

export function NutritionCueCard({recording, outlook, temperatureC}) {
  const {t} = useTranslation();
  const {units, formatVolume} = useUnitFormatters();
  const splitS = outlook.estimateMovingS(convertToMetric(1, 'distance', units));
  const durationS = splitS ?? DEFAULT_PERIOD_S;
  const cue = computeNutritionCue({
    settings: useNutritionSettings(recording.details.raceId),
    elapsedS: getActiveS(recording, useRecordingNowMs(recording)),
    durationS,
    temperatureC,
  });
  return (
    <Card testID="nutrition-cue">
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {t(`live.nutrition.title.${splitS === null ? 'period' : units}`, {
          duration: formatDurationWithUnits(durationS),
        })}
      </Text>
      <MetricRow>
        <Metric
          label={t('live.nutrition.fuel')}
          color={cue.gelCount > 0 ? 'accent' : 'text'}
          value={t('live.nutrition.gels', {count: cue.gelCount})}
        />
        <Metric label={t('live.nutrition.water')} value={formatVolume(cue.waterMl)} />
        <Metric
          label={t('live.nutrition.salt')}
          value={t('live.nutrition.grams', {amount: formatNumber(cue.saltG, 1)})}
        />
      </MetricRow>
      <Column gap="none">
        {cue.nextGelInS !== null && (
          <Text variant="bodyStrong">
            {t('live.nutrition.nextGel', {
              number: cue.dueGelCount + 1,
              duration: formatDurationWithUnits(Math.max(60, cue.nextGelInS)),
            })}
          </Text>
        )}
        <Text color="textMuted">
          {t(cue.isHot ? 'live.nutrition.hot' : 'live.nutrition.thirst')}
        </Text>
      </Column>
    </Card>
  );
}
