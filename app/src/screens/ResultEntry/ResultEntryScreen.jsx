import {useNavigation} from '@react-navigation/native';
import {computeEffortKm} from '@ridgepace/shared';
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
  Screen,
  confirmDeletion,
  showToast,
  useAction,
  useDiscardGuard,
  useRecordForm,
  useScreenExit,
} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {confirmPlausibility} from '../../components/races/confirmPlausibility.js';
import {useServices} from '../../data/contexts.js';
import {useResultOffer} from '../../data/live/race/useLiveRace.js';
import {useRaceTimes} from '../../data/prediction/useRaceTimes.js';
import {useNutritionSettings} from '../../data/racePlan/useRacePlanRecords.js';
import {useRaceActivities, useResultActions} from '../../data/results/useResultEntry.js';
import {useRecord} from '../../data/useRecords.js';
import {formatDuration} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {ActivityLinkField} from './ActivityLinkField.jsx';
import {confirmRaceDate} from './confirmRaceDate.js';
import {DnfFields} from './DnfFields.jsx';
import {OfferNotice} from './OfferNotice.jsx';
import {createResultSchema, getInitialValues} from './resultForm.js';
import {useRecordingLink} from './useRecordingLink.js';

const OUTCOMES = ['finished', 'dnf'];
// A shorter race is over before its nutrition can matter.
const MIN_FUELLED_EFFORT_KM = 15;

const describeExpectedTimes = ({finishEstimate, prediction}) =>
  [
    finishEstimate &&
      i18n.t('results.estimated', {time: formatFinishTime(finishEstimate.estimatedS)}),
    prediction && i18n.t('prediction.summary', {time: formatDuration(prediction.predictedS)}),
  ]
    .filter(Boolean)
    .join('\n');

function ResultForm({race, result, offer, title, candidates}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const exit = useScreenExit();
  const {clock} = useServices();
  const {units, formatPace} = useUnitFormatters();
  const times = useRaceTimes(race);
  const {gelCarbsG} = useNutritionSettings(race.id);
  const {saveResult, deleteResult} = useResultActions(race);
  const form = useRecordForm({
    type: 'raceResult',
    record: result ?? {id: race.id},
    buildValues: () => getInitialValues({race, result, candidates, offer, units}),
    createSchema: ({record}) => createResultSchema({race, result: record, units}),
  });
  const {control, handleSubmit, formState, getValues, setValue} = form;
  const [outcome, activityId] = useWatch({control, name: ['outcome', 'activityId']});
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const link = useRecordingLink({form, race, candidates, offer});
  const recordedTimeHint = link.isTimeRecorded && t('results.timeFromActivity');

  const [submitResult, isSaving] = useAction(
    handleSubmit(async (changes, fields) => {
      const consequence = t('results.implausible.consequence');
      if (!(await confirmPlausibility({race, result: fields, times, formatPace, consequence})))
        return;
      const date = await confirmRaceDate(race, clock.getNowMs());
      if (!date) return;
      await saveResult(changes, date);
      allowLeaving();
      exit.popTo('Analysis', {raceId: race.id, isJustSaved: true});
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
    exit.pop(navigation.getState().routes.at(-2)?.name === 'Analysis' ? 2 : 1);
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
          hint={
            link.isPartial
              ? t('results.partialRecording')
              : recordedTimeHint || describeExpectedTimes(times)
          }
        />
      )}
      <ActivityLinkField race={race} candidates={candidates} activityId={activityId} link={link} />
      {computeEffortKm(race) >= MIN_FUELLED_EFFORT_KM && (
        <FormTextField
          control={control}
          name="gelCount"
          inputMode="numeric"
          label={t('results.gels.label')}
          hint={t('results.gels.hint', {gelCarbsG})}
        />
      )}
    </Screen>
  );
}

function ResultEntryContent({race}) {
  const {t} = useTranslation();
  const offer = useResultOffer(race);
  const result = useRecord('raceResult', race.id);
  const {isLoading, candidates} = useRaceActivities(race);
  const titleKey = result ? 'results.edit' : 'results.enter';
  const title = t(offer ? 'results.confirm' : titleKey);
  if (!isLoading) {
    return <ResultForm {...{race, result, offer, title, candidates}} />;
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
