import {useNavigation} from '@react-navigation/native';
import {countDaysToRace, isSameValue} from '@ridgepace/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormChoiceField,
  FormDurationField,
  FormTextField,
  IconButton,
  LoadingState,
  Notice,
  Screen,
  confirmDeletion,
  showToast,
  useAction,
  useDiscardGuard,
  useRecordForm,
} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {confirmPlausibility} from '../../components/races/confirmPlausibility.js';
import {useActivity} from '../../data/activities/useActivities.js';
import {useResultOffer} from '../../data/live/race/useLiveRace.js';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {useNutritionSettings} from '../../data/racePlan/useRacePlanRecords.js';
import {useRaceActivities, useResultActions} from '../../data/results/useResultEntry.js';
import {useNowMs} from '../../data/useClock.js';
import {useRecord} from '../../data/useRecords.js';
import {formatDate, formatDuration} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ActivityLinkField} from './ActivityLinkField.jsx';
import {DnfFields} from './DnfFields.jsx';
import {OfferNotice, getOfferValues} from './OfferNotice.jsx';
import {createResultSchema, getActivityValues, getInitialValues} from './resultForm.js';

const OUTCOMES = ['finished', 'dnf'];

const isEmptyValue = value => Object.values(value).join('').trim() === '';

const describeExpectedTimes = ({finishEstimate, prediction}) =>
  [
    finishEstimate &&
      i18n.t('results.estimated', {time: formatFinishTime(finishEstimate.estimatedS)}),
    prediction && i18n.t('prediction.summary', {time: formatDuration(prediction.predictedS)}),
  ]
    .filter(Boolean)
    .join('\n');

function ResultForm({race, result, offer, title, candidates, suggestion}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const {units, formatPace} = useUnitFormatters();
  const times = useRaceTimes(race);
  const {gelCarbsG} = useNutritionSettings(race.id);
  const {saveResult, deleteResult} = useResultActions(race);
  const {control, handleSubmit, formState, setValue, getValues} = useRecordForm({
    type: 'raceResult',
    record: result ?? {id: race.id},
    buildValues: () => ({
      ...getInitialValues({race, result, suggestion, units}),
      ...(offer && getOfferValues(offer, race, units)),
    }),
    createSchema: ({record}) => createResultSchema({race, result: record, units}),
  });
  const [outcome, activityId, time] = useWatch({control, name: ['outcome', 'activityId', 'time']});
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const linkedActivity = useActivity(activityId);
  const recordedValues = linkedActivity && getActivityValues(linkedActivity, race, units);
  const recordedTimeHint = isSameValue(time, recordedValues?.time) && t('results.timeFromActivity');

  /** Also fills in the time and distance, unless the runner has typed them. */
  function linkActivity(activity) {
    const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};
    setValue('activityId', activity?.id ?? null, options);
    if (!activity) return;
    for (const [name, value] of Object.entries(getActivityValues(activity, race, units))) {
      const current = getValues(name);
      if (isEmptyValue(current) || isSameValue(current, recordedValues?.[name])) {
        setValue(name, value, options);
      }
    }
  }

  const [submitResult, isSaving] = useAction(
    handleSubmit(async (changes, fields) => {
      const consequence = t('results.implausible.consequence');
      if (!(await confirmPlausibility({race, result: fields, times, formatPace, consequence})))
        return;
      await saveResult(changes);
      allowLeaving();
      navigation.popTo('Analysis', {raceId: race.id, isJustSaved: true});
    }),
  );

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: t('results.deletion.title'),
      message: t('results.deletion.message'),
    });
    if (!isConfirmed) return;
    await deleteResult();
    allowLeaving();
    navigation.pop(navigation.getState().routes.at(-2)?.name === 'Analysis' ? 2 : 1);
    showToast(t('results.deletion.done'));
  });

  return (
    <Screen
      title={title}
      subtitle={race.name}
      headerActions={
        result && (
          <IconButton
            icon={Trash2}
            variant="danger"
            label={t('results.deletion.action')}
            onPress={confirmAndDelete}
          />
        )
      }
      footer={<Button label={t('results.save')} isPending={isSaving} onPress={submitResult} />}
    >
      {!result && countDaysToRace(race, nowMs) > 0 && (
        <Notice tone="warning" message={t('results.futureRace', {date: formatDate(race.date)})} />
      )}
      {offer && <OfferNotice {...{race, offer, outcome, getValues, setValue}} />}
      <FormChoiceField
        isSegmented
        control={control}
        name="outcome"
        label={t('results.outcome')}
        options={OUTCOMES.map(value => ({value, label: t(`results.outcomes.${value}`)}))}
      />
      {outcome === 'dnf' ? (
        <DnfFields control={control} timeHint={recordedTimeHint} />
      ) : (
        <FormDurationField
          control={control}
          name="time"
          label={t('results.finishTime')}
          hint={recordedTimeHint || describeExpectedTimes(times)}
        />
      )}
      <ActivityLinkField
        race={race}
        candidates={candidates}
        activityId={activityId}
        onChange={linkActivity}
      />
      <FormTextField
        control={control}
        name="gelCount"
        inputMode="numeric"
        label={t('results.gels.label')}
        hint={t('results.gels.hint', {gelCarbsG})}
      />
    </Screen>
  );
}

function ResultEntryContent({race}) {
  const {t} = useTranslation();
  const offer = useResultOffer(race);
  const result = useRecord('raceResult', race.id);
  const {isLoading, candidates, suggestion} = useRaceActivities(race);
  const titleKey = result ? 'results.edit' : 'results.enter';
  const title = t(offer ? 'results.confirm' : titleKey);
  if (!isLoading) {
    return <ResultForm {...{race, result, offer, title, candidates, suggestion}} />;
  }
  return (
    <Screen title={title} subtitle={race.name}>
      <LoadingState />
    </Screen>
  );
}

export function ResultEntryScreen({route}) {
  const race = useRecord('race', route.params.raceId);
  return race ? <ResultEntryContent key={race.id} race={race} /> : <MissingRaceScreen />;
}
