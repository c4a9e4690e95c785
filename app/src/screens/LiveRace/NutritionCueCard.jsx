import {
  computeNutritionCue,
  convertToMetric,
  createServingSchedule,
  roundToMultiple,
} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {Card, Column, Divider, Text} from '../../components/index.js';
import {useRaceFood} from '../../data/packing/usePacking.js';
import {useNutritionSettings} from '../../data/racePlan/useRacePlanRecords.js';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {
  summarizeFood,
  summarizeSupplies,
  summarizeWaterAndSalt,
} from '../../i18n/racePlan/supplyLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

// The period of the cue until there is a pace from which to time the next kilometre or mile.
const DEFAULT_PERIOD_S = 600;
const WATER_STEP_ML = 10;

export function NutritionCueCard({recording: {startMs, details}, outlook, nowMs, temperatureC}) {
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const settings = useNutritionSettings(details.raceId);
  const food = useRaceFood(details.raceId);
  const {stations, upcoming} = outlook;
  const getElapsedS = timeMs => Math.max(0, (timeMs - startMs) / 1000);
  const elapsedS = getElapsedS(nowMs);
  const {listServings} = createServingSchedule({
    settings,
    food,
    legs: stations.flatMap(({checkpoint, arrivalMs, expectedMs}) =>
      (arrivalMs ?? expectedMs) ? {checkpoint, arrivalS: getElapsedS(arrivalMs ?? expectedMs)} : [],
    ),
  });
  const hasProducts = food.mix.length > 0 || food.meals.size > 0;

  function computeCue(durationS) {
    const cue = computeNutritionCue({settings, elapsedS, durationS, temperatureC});
    const waterMl = roundToMultiple(cue.waterMl, WATER_STEP_ML);
    return {...cue, waterMl, ...listServings(elapsedS, elapsedS + durationS)};
  }

  const splitS = outlook.estimateMovingS(convertToMetric(1, 'distance', formatters.units));
  const splitCue = computeCue(splitS ?? DEFAULT_PERIOD_S);
  const legS = upcoming.expectedMs === null ? 0 : getElapsedS(upcoming.expectedMs) - elapsedS;
  const legCue = legS >= (splitS ?? DEFAULT_PERIOD_S) && computeCue(legS);
  return (
    <Card testID="nutrition-cue">
      {legCue && (
        <>
          <Column gap="xs">
            <Text role="heading" aria-level={2} variant="label" color="textMuted" numberOfLines={2}>
              {t(upcoming.checkpoint ? 'live.nutrition.leg' : 'live.nutrition.lastLeg', {
                name: upcoming.name,
              })}
            </Text>
            <Text variant="heading">{summarizeFood(legCue) || t('live.nutrition.noFood')}</Text>
            <Text variant="bodyLarge">{summarizeWaterAndSalt(legCue, formatters)}</Text>
          </Column>
          <Divider />
        </>
      )}
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="label" color="textMuted">
          {t(`live.nutrition.title.${splitS === null ? 'period' : formatters.units}`, {
            duration: formatDurationWithUnits(splitS ?? DEFAULT_PERIOD_S),
          })}
        </Text>
        <Text variant="subheading">{summarizeSupplies(splitCue, formatters)}</Text>
        {!hasProducts && splitCue.nextGelInS !== null && (
          <Text variant="bodyLarge">
            {t('live.nutrition.nextGel', {
              number: splitCue.dueGelCount + 1,
              duration: formatDurationWithUnits(Math.max(60, splitCue.nextGelInS)),
            })}
          </Text>
        )}
        <Text color="textMuted">
          {t(splitCue.isHot ? 'live.nutrition.hot' : 'live.nutrition.thirst')}
        </Text>
      </Column>
    </Card>
  );
}
