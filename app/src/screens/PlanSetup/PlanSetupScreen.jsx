import {zodResolver} from '@hookform/resolvers/zod';
import {
  ALL_WEEKDAYS,
  MIN_AVAILABLE_DAY_COUNT,
  PLAN_FORMATS,
  countStrengthDays,
  planSettingsSchema,
  prescribesGain,
  selectLongRunDay,
} from '@ridgepace/shared';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  RadioList,
  Screen,
  Section,
  useAction,
  useDiscardGuard,
  useScreenExit,
} from '../../components/index.js';
import {useTargetRaces} from '../../data/training/usePlanSetup.js';
import {useActivePlan, useTrainingActions} from '../../data/training/useTraining.js';
import {describeTotals} from '../../i18n/describePlanSession.js';
import {formatDate, joinDetails} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {HillAccessField} from './HillAccessField.jsx';
import {PlanPreview} from './PlanPreview.jsx';
import {WeekdayField} from './WeekdayField.jsx';

const FORMAT_ICONS = {full: Layers, running: Footprints, strength: Dumbbell};

/** A new plan aims at the longest coming race, because shorter ones before it are usually preparation. */
function getDefaultSettings(plan, races) {
  if (plan) {
    const settings = planSettingsSchema.parse(plan);
    return {
      ...settings,
      targetRaceId: races.find(race => race.id === plan.targetRaceId)?.id ?? null,
    };
  }
  const [longestRace] = [...races].sort((left, right) => right.distanceM - left.distanceM);
  return {
    format: 'full',
    targetRaceId: longestRace?.id ?? null,
    availableDays: ALL_WEEKDAYS,
    longRunDay: selectLongRunDay(ALL_WEEKDAYS),
    hillAccess: 'hills',
  };
}

export function PlanSetupScreen({navigation}) {
  const exit = useScreenExit();
  const {t} = useTranslation();
  const formatters = useUnitFormatters();
  const {plan} = useActivePlan();
  const {savePlan} = useTrainingActions();
  const races = useTargetRaces();
  const [scrollView, setScrollView] = useState(null);
  const {control, setValue, handleSubmit, formState} = useForm({
    resolver: zodResolver(planSettingsSchema),
    // An untouched field follows its default, for example when a race is added from this screen.
    values: getDefaultSettings(plan, races),
    resetOptions: {keepDirtyValues: true},
  });
  const settings = useWatch({control});
  const {format, targetRaceId, availableDays, longRunDay, hillAccess} = settings;
  const targetRace = races.find(race => race.id === targetRaceId);
  const strengthDayCount = countStrengthDays(settings);
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;
  const allowLeaving = useDiscardGuard(hasChanges);
  const changeSetting = (name, value) =>
    setValue(name, value, {shouldDirty: true, shouldValidate: true});

  function toggleDay(weekday) {
    const days = ALL_WEEKDAYS.filter(day => availableDays.includes(day) !== (day === weekday));
    changeSetting('availableDays', days);
    changeSetting('longRunDay', selectLongRunDay(days, longRunDay));
  }

  const [submitForm, isSaving] = useAction(
    handleSubmit(
      async values => {
        if (!plan || hasChanges) await savePlan(values);
        allowLeaving();
        exit.goBack();
      },
      // Only the days can be invalid, and without a preview they end the screen.
      () => scrollView.scrollToEnd(),
    ),
  );

  return (
    <Screen
      scrollRef={setScrollView}
      title={t(plan ? 'training.setup.editTitle' : 'training.setup.title')}
      footer={
        <Button
          label={t(plan ? 'training.setup.update' : 'training.setup.create')}
          isPending={isSaving}
          onPress={() => submitForm()}
        />
      }
    >
      <Section title={t('training.setup.format')}>
        <RadioList
          label={t('training.setup.format')}
          value={format}
          onChange={value => changeSetting('format', value)}
          options={PLAN_FORMATS.map(value => ({
            value,
            icon: FORMAT_ICONS[value],
            title: t(`training.formats.${value}.name`),
            subtitle: t(`training.formats.${value}.description`, {count: strengthDayCount}),
          }))}
        />
      </Section>
      <Section
        title={t('training.setup.target')}
        action={{
          label: t('training.setup.addRace'),
          onPress: () => navigation.navigate('RaceForm'),
        }}
      >
        <RadioList
          label={t('training.setup.target')}
          value={targetRaceId}
          onChange={value => changeSetting('targetRaceId', value)}
          options={[
            ...races.map(race => ({
              value: race.id,
              title: race.name,
              subtitle: joinDetails([
                formatDate(race.date, 'medium'),
                describeTotals(race, formatters),
              ]),
            })),
            {
              value: null,
              title: t('training.setup.noRace'),
              subtitle: t('training.setup.noRaceHint'),
            },
          ]}
        />
      </Section>
      {format !== 'strength' && prescribesGain(targetRace) && (
        <HillAccessField
          value={hillAccess}
          onChange={value => changeSetting('hillAccess', value)}
        />
      )}
      <Section title={t('training.setup.week')}>
        <Column gap="lg">
          <WeekdayField
            role="checkbox"
            label={t('training.setup.availableDays')}
            hint={t('training.setup.availableDaysHint', {context: format})}
            error={
              formState.errors.availableDays &&
              t('training.setup.tooFewDays', {count: MIN_AVAILABLE_DAY_COUNT})
            }
            selectedDays={availableDays}
            onPress={toggleDay}
          />
          {format !== 'strength' && (
            <WeekdayField
              role="radio"
              label={t('training.setup.longRunDay')}
              enabledDays={availableDays}
              selectedDays={[longRunDay]}
              onPress={weekday => changeSetting('longRunDay', weekday)}
            />
          )}
        </Column>
      </Section>
      <PlanPreview settings={settings} />
    </Screen>
  );
}
