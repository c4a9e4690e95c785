import {useRoute} from '@react-navigation/native';
import {RACE_TYPES} from '@ridgepace/shared';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldRow,
  FormChoiceField,
  FormDateTimeField,
  FormNameField,
  LoadingState,
  Screen,
  Section,
  useAction,
  useDiscardGuard,
  useScreenExit,
} from '../../components/index.js';
import {MissingRaceScreen} from '../../components/MissingRecordScreens.jsx';
import {useCourse} from '../../data/races/useCourse.js';
import {useRaceActions} from '../../data/races/useRaceActions.js';
import {useRecord} from '../../data/useRecords.js';
import {CourseFileField} from './CourseFileField.jsx';
import {LocationFields} from './LocationFields.jsx';
import {OfflineMapNotice} from './OfflineMapNotice.jsx';
import {TotalsFields} from './TotalsFields.jsx';
import {useRaceForm} from './useRaceForm.js';

function EventFields({control}) {
  const {t} = useTranslation();
  return (
    <>
      <FormNameField
        control={control}
        label={t('races.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow kind="date">
        <FormDateTimeField control={control} name="date" mode="date" label={t('races.form.date')} />
        <FormDateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t('races.form.startTime')}
        />
      </FieldRow>
      <FormChoiceField
        isSegmented
        control={control}
        name="type"
        dependentNames={['elevGainM']}
        label={t('races.form.type')}
        options={RACE_TYPES.map(value => ({value, label: t(`races.types.${value}`)}))}
      />
    </>
  );
}

function RaceForm({title, savedRace, savedCourse}) {
  const {t} = useTranslation();
  const exit = useScreenExit();
  const {returnsOnSave} = useRoute().params ?? {};
  const {saveRace} = useRaceActions();
  // The values that the form opened with; a sync may change the saved race while it is open.
  const [{race, initialCourse}] = useState({race: savedRace, initialCourse: savedCourse});
  const form = useRaceForm({race, initialCourse});
  const allowLeaving = useDiscardGuard(form.hasUnsavedChanges);
  const [isReadingFile, setIsReadingFile] = useState(false);
  const scrollRef = useRef(null);
  const locationOffsetRef = useRef(0);

  // The course is not a form value, so `saveRace` selects the changes together with it.
  async function saveFields(changes, fields) {
    const raceId = await saveRace({
      values: {...fields, course: form.course},
      initialRace: race,
      initialCourse,
    });
    allowLeaving();
    if (returnsOnSave) exit.goBack();
    // Returns to the race's screen, or replaces the form with it.
    else exit.popTo('RaceDetail', {raceId});
  }

  // An invalid text field scrolls into view by taking the focus; the date picker cannot.
  function revealDateError(errors) {
    if (errors.date) scrollRef.current?.scrollTo({y: 0});
  }
  const [submitForm, isSaving] = useAction(() => form.handleSubmit(saveFields, revealDateError)());

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('races.form.save')}
          isPending={isSaving}
          isDisabled={isReadingFile}
          onPress={submitForm}
        />
      }
    >
      <CourseFileField form={form} onReadingChange={setIsReadingFile} />
      {race && form.course !== initialCourse && <OfflineMapNotice race={race} />}
      <EventFields control={form.control} />
      <Section title={t('races.form.totals')}>
        <TotalsFields form={form} />
      </Section>
      <Section
        title={t('races.form.location')}
        onLayout={({nativeEvent}) => (locationOffsetRef.current = nativeEvent.layout.y)}
      >
        <LocationFields
          form={form}
          onResultsLayout={() => scrollRef.current?.scrollTo({y: locationOffsetRef.current})}
        />
      </Section>
    </Screen>
  );
}

export function RaceFormScreen({route}) {
  const {t} = useTranslation();
  const raceId = route.params?.raceId;
  const race = useRecord('race', raceId);
  const {course, isLoading} = useCourse(race);
  // Once open, the form stays mounted, even while a course from another phone loads.
  const [hasOpened, setHasOpened] = useState(!isLoading);
  if (!hasOpened && !isLoading) setHasOpened(true);

  const title = t(raceId ? 'races.edit' : 'races.add');
  if (raceId && !race) return <MissingRaceScreen />;
  if (hasOpened) return <RaceForm title={title} savedRace={race} savedCourse={course} />;
  return (
    <Screen title={title}>
      <LoadingState />
    </Screen>
  );
}
