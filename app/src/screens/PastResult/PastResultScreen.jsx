import {addCalendarDays} from '@ridgepace/shared';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  FieldRow,
  FormDateTimeField,
  FormDurationField,
  FormNameField,
  FormTextField,
  Screen,
  Text,
  formatDurationInput,
  formatQuantityInput,
  requestConfirmation,
  showToast,
  useAction,
  useDiscardGuard,
  useRecordForm,
  useScreenExit,
} from '../../components/index.js';
import {confirmPlausibility} from '../../components/races/confirmPlausibility.js';
import {DistancePresets} from '../../components/races/DistancePresets.jsx';
import {useCourseTimes} from '../../data/prediction/useRaceTimes.js';
import {useSavePastResult} from '../../data/results/useResultEntry.js';
import {useToday} from '../../data/useClock.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {createPastResultSchema} from './pastResultSchema.js';

export function PastResultScreen() {
  const exit = useScreenExit();
  const {t} = useTranslation();
  const today = useToday();
  const defaultDate = addCalendarDays(today, -1);
  const getCourseTimes = useCourseTimes();
  const savePastResult = useSavePastResult();
  const {control, formState, handleSubmit, setValue, units} = useRecordForm({
    type: 'race',
    buildValues: () => ({
      distanceM: '',
      elevGainM: '',
      finishS: formatDurationInput(null),
      date: defaultDate,
      name: '',
    }),
    createSchema: opening => createPastResultSchema({units: opening.units, today}),
  });
  const {unitLabels, formatPace} = useUnitFormatters();
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const setDistance = distanceM =>
    setValue('distanceM', formatQuantityInput(distanceM, 'distance', units), {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });

  // A date picker cannot be left empty, so its initial value may not be the runner's choice.
  const confirmDate = date =>
    date !== defaultDate ||
    requestConfirmation({
      title: t('results.past.defaultDate.title'),
      message: t('results.past.defaultDate.message'),
      confirmLabel: t('results.past.defaultDate.confirm'),
      cancelLabel: t('results.past.defaultDate.cancel'),
    });

  const [submitResult, isSaving] = useAction(
    handleSubmit(async fields => {
      const consequence = t('results.implausible.consequence');
      const times = getCourseTimes(fields);
      const check = {race: fields, result: fields, times, formatPace, consequence};
      if (!(await confirmPlausibility(check)) || !(await confirmDate(fields.date))) return;
      await savePastResult(fields);
      allowLeaving();
      exit.goBack();
      showToast(t('results.past.saved'));
    }),
  );

  return (
    <Screen
      title={t('results.past.add')}
      footer={<Button label={t('results.save')} isPending={isSaving} onPress={submitResult} />}
    >
      <Text color="textMuted">{t('results.past.introduction')}</Text>
      <Column>
        <DistancePresets form={{control, setDistance}} units={units} />
        <FieldRow>
          <FormTextField
            control={control}
            name="distanceM"
            inputMode="decimal"
            label={t('races.form.distanceM')}
            unit={unitLabels.distance}
          />
          <FormTextField
            control={control}
            name="elevGainM"
            inputMode="numeric"
            label={t('races.form.elevGainM')}
            hint={t('results.past.gainHint')}
            unit={unitLabels.elevation}
          />
        </FieldRow>
      </Column>
      <FormDurationField control={control} name="finishS" label={t('results.finishTime')} />
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('races.form.date')}
        hint={t('results.past.dateHint')}
      />
      <FormNameField control={control} label={t('results.past.name')} />
    </Screen>
  );
}
