import {HOUR_S, WORKOUT_LIMITS, roundToMultiple} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {formatDurationWithUnits} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {
  FormDurationField,
  FormTextField,
  createDurationSchema,
  createQuantitySchema,
  formatDurationInput,
  formatQuantityInput,
} from '../index.js';

const DURATION_PARTS = ['hours', 'minutes'];

export const buildTargetValues = ({durationS, elevGainM}, units) => ({
  durationS: formatDurationInput(durationS && roundToMultiple(durationS, 60)),
  elevGainM: formatQuantityInput(elevGainM, 'elevation', units),
});

/** Validates `{durationS, elevGainM}` and the other fields of `shape`. A strength workout has no gain. */
export function createTargetsSchema({units, exactGainM, shape}) {
  const {minDurationS, maxDurationS, maxGainM, maxGainMPerHour} = WORKOUT_LIMITS;
  const schema = z
    .object({
      ...shape,
      durationS: createDurationSchema({maximumS: maxDurationS}).refine(
        durationS => durationS >= minDurationS,
        i18n.t('training.edit.tooShort', {duration: formatDurationWithUnits(minDurationS)}),
      ),
      elevGainM: createQuantitySchema({
        ...{quantity: 'elevation', units, minimum: 0, maximum: maxGainM},
        isOptional: true,
        exactValues: [exactGainM],
      }),
    })
    .refine(({durationS, elevGainM}) => elevGainM <= (maxGainMPerHour * durationS) / HOUR_S, {
      path: ['elevGainM'],
      message: i18n.t('training.edit.tooSteep'),
    });
  return z.preprocess(
    values => (values.kind === 'strength' ? {...values, elevGainM: ''} : values),
    schema,
  );
}

export function WorkoutTargetFields({control, isStrength}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  return (
    <>
      <FormDurationField
        control={control}
        name="durationS"
        parts={DURATION_PARTS}
        label={t('training.metrics.time')}
        hint={isStrength ? t('training.edit.strengthHint') : undefined}
      />
      {!isStrength && (
        <FormTextField
          control={control}
          name="elevGainM"
          inputMode="numeric"
          label={t('training.metrics.gain')}
          unit={unitLabels.elevation}
        />
      )}
    </>
  );
}
