import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DNF_REASONS} from '@ridgepace/shared';
import {ChipGroup, Field, FormDurationField, FormTextField} from '../../components/index.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';

export function DnfFields({control, timeHint}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();
  const {value: reason, onChange} = useController({control, name: 'dnfReason'}).field;
  return (
    <>
      <FormTextField
        control={control}
        name="distance"
        inputMode="decimal"
        label={t('results.distanceReached')}
        unit={unitLabels.distance}
      />
      <FormDurationField
        control={control}
        name="time"
        label={t('results.dnfTime')}
        hint={timeHint}
      />
      <Field label={t('results.reason')}>
        <ChipGroup
          label={t('results.reason')}
          options={DNF_REASONS.map(value => ({value, label: t(`results.reasons.${value}`)}))}
          value={reason}
          onChange={value => onChange(value === reason ? null : value)}
        />
      </Field>
    </>
  );
}
