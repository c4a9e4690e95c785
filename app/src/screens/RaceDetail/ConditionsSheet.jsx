import {
  CONDITION_THRESHOLDS,
  GROUND_TYPES,
  resolveConditions,
  selectChangedFields,
} from '@ridgepace/shared';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  EditorSheet,
  FormChoiceField,
  FormTextField,
  ListGroup,
  MetricTile,
  SwitchRow,
  useRecordForm,
} from '../../components/index.js';
import {useConditions} from '../../data/prediction/useConditions.js';
import {describeConditionsEffect} from '../../i18n/describeConditions.js';
import {formatFinishTime} from '../../i18n/racePlan/timeLabels.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {buildConditionValues, createConditionsSchema} from './conditionsForm.js';

export function ConditionsSheet({race: storedRace, onClose}) {
  const {t} = useTranslation();
  const {race, estimateTime, saveConditions} = useConditions(storedRace);
  const form = useRecordForm({
    type: 'race',
    record: storedRace,
    buildValues: buildConditionValues,
    createSchema: createConditionsSchema,
  });
  const {control} = form;
  const {unitLabels, formatTemperature, formatElevation} = useUnitFormatters();
  const values = useWatch({control});
  const draft = selectChangedFields('race', {
    fields: createConditionsSchema(form).safeParse(values).data ?? {},
    initialRecord: form.record,
    currentRecord: storedRace,
  });
  const draftRace = {...race, ...draft};
  const finishEstimate = estimateTime(draft);

  return (
    <EditorSheet
      form={form}
      title={t('prediction.conditions.title')}
      onSave={saveConditions}
      onClose={onClose}
    >
      {finishEstimate && (
        <MetricTile
          testID="conditions-preview"
          aria-live="polite"
          variant="title"
          label={t('prediction.estimate.title')}
          value={formatFinishTime(finishEstimate.estimatedS)}
          hint={
            describeConditionsEffect(draftRace, finishEstimate) ??
            t('prediction.conditions.noEffect')
          }
          style={{flexGrow: 0, flexBasis: 'auto'}}
        />
      )}
      {race.type !== 'road' && (
        <FormChoiceField
          isSegmented
          control={control}
          name="ground"
          label={t('prediction.conditions.ground.label')}
          hint={t(`prediction.conditions.ground.${values.ground}.hint`)}
          options={GROUND_TYPES.map(value => ({
            value,
            label: t(`prediction.conditions.ground.${value}.name`),
          }))}
        />
      )}
      <FormTextField
        control={control}
        name="expectedHighC"
        inputMode="numeric"
        label={t('prediction.conditions.high.label')}
        unit={unitLabels.temperature}
        hint={t('prediction.conditions.high.hint', {
          context: race.forecastHighC === null ? undefined : 'forecast',
          temperature: formatTemperature(race.forecastHighC),
          threshold: formatTemperature(CONDITION_THRESHOLDS.heatC),
        })}
      />
      <FormTextField
        control={control}
        name="meanAltitudeM"
        inputMode="numeric"
        label={t('prediction.conditions.altitude.label')}
        unit={unitLabels.elevation}
        hint={t('prediction.conditions.altitude.hint', {
          context: race.courseAltitudeM === null ? undefined : 'course',
          altitude: formatElevation(race.courseAltitudeM),
          threshold: formatElevation(CONDITION_THRESHOLDS.altitudeM),
        })}
      />
      {resolveConditions(draftRace).altitudeM > CONDITION_THRESHOLDS.altitudeM && (
        <ListGroup>
          <SwitchRow
            title={t('prediction.conditions.altitude.acclimatized')}
            isOn={values.isAcclimatized}
            onChange={isOn => form.setValue('isAcclimatized', isOn, {shouldDirty: true})}
          />
        </ListGroup>
      )}
    </EditorSheet>
  );
}
