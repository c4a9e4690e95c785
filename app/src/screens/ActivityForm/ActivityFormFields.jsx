import {ACTIVITY_KINDS} from '@ridgepace/shared';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Column,
  Field,
  FieldRow,
  FormChoiceField,
  FormDateTimeField,
  FormDurationField,
  FormNameField,
  FormTextField,
  ListGroup,
  SwitchRow,
  Text,
} from '../../components/index.js';
import {formatActivityStart} from '../../i18n/describeActivity.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

const hasCopies = record => record?.members?.length > 1;

function StartFields({control, record}) {
  const {t} = useTranslation();
  // Every point of a track has its own time, and so has every copy, so their start cannot be edited.
  if (record?.track || hasCopies(record)) {
    return (
      <Field label={t('activities.form.recordedStart')}>
        <Text variant="subheading">{formatActivityStart(record, 'full')}</Text>
      </Field>
    );
  }
  return (
    <FieldRow kind="date">
      {['date', 'time'].map(name => (
        <FormDateTimeField
          key={name}
          control={control}
          name={name}
          mode={name}
          label={t(`activities.form.${name}`)}
        />
      ))}
    </FieldRow>
  );
}

function TerrainFields({control}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  return (
    <>
      <Column gap="xs">
        <FieldRow>
          {['elevGainM', 'elevLossM'].map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              inputMode="numeric"
              label={t(`activities.form.${name}`)}
              unit={unitLabels.elevation}
            />
          ))}
        </FieldRow>
        <Text variant="caption" color="textMuted">
          {t('activities.form.elevationHint')}
        </Text>
      </Column>
      <Controller
        control={control}
        name="isIndoor"
        render={({field}) => (
          <ListGroup>
            <SwitchRow
              title={t('activities.form.indoor')}
              subtitle={t('activities.form.indoorHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
    </>
  );
}

export function ActivityFormFields({control, record}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  const kind = useWatch({control, name: 'kind'});
  const hasRoute = kind !== 'strength';
  // Strength would discard the distance and elevation that a track or a copy measured.
  const isMeasured = Boolean(record?.track) || hasCopies(record);
  const kinds = ACTIVITY_KINDS.filter(
    value => !isMeasured || (value === 'strength') === (record.kind === 'strength'),
  );
  return (
    <>
      <FormChoiceField
        isSegmented
        control={control}
        name="kind"
        label={t('activities.form.kind')}
        options={kinds.map(value => ({value, label: t(`activities.shortKinds.${value}`)}))}
      />
      <FormNameField
        control={control}
        label={t('activities.form.name')}
        placeholder={t(`activities.kinds.${kind}`)}
      />
      <StartFields control={control} record={record} />
      {hasRoute && (
        <FormTextField
          control={control}
          name="distanceM"
          inputMode="decimal"
          label={t('activities.metrics.distance')}
          unit={unitLabels.distance}
        />
      )}
      <FormDurationField
        control={control}
        name="movingTimeS"
        label={t(hasRoute ? 'activities.metrics.movingTime' : 'activities.metrics.duration')}
      />
      {hasRoute && <TerrainFields control={control} />}
    </>
  );
}
