import {MIN_HUMAN_PACE_S_PER_KM, WORKOUT_LIMITS} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  EditorSheet,
  FormTextField,
  Text,
  createQuantitySchema,
  useRecordForm,
} from '../../components/index.js';
import {useRunActions} from '../../data/live/workouts/useWorkouts.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

/** Asks for the totals of a run on which GPS saw no movement. `onSave` gets `{distanceM, elevGainM}`. */
export function IndoorTotalsSheet({onSave, onClose}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  const {getActiveS} = useRunActions();
  const form = useRecordForm({
    type: 'activity',
    buildValues: () => ({distanceM: '', elevGainM: ''}),
    createSchema({units}) {
      const createTotalSchema = (quantity, maximum) =>
        createQuantitySchema({quantity, units, minimum: 0, maximum, isOptional: true}).transform(
          Number,
        );
      return z.object({
        distanceM: createTotalSchema(
          'distance',
          1000 * Math.ceil(getActiveS() / MIN_HUMAN_PACE_S_PER_KM),
        ),
        elevGainM: createTotalSchema('elevation', WORKOUT_LIMITS.maxGainM),
      });
    },
  });
  return (
    <EditorSheet
      form={form}
      title={t('workouts.indoor.title')}
      submitLabel={t('workouts.stop.confirm')}
      onSave={totals => void onSave(totals)}
      onClose={onClose}
    >
      <Text color="textMuted">{t('workouts.indoor.message')}</Text>
      <FormTextField
        control={form.control}
        name="distanceM"
        inputMode="decimal"
        label={t('workouts.run.metrics.distance')}
        unit={unitLabels.distance}
      />
      <FormTextField
        control={form.control}
        name="elevGainM"
        inputMode="numeric"
        label={t('workouts.run.metrics.gain')}
        unit={unitLabels.elevation}
      />
    </EditorSheet>
  );
}
