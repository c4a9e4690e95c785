import {getCourseTotals} from '@ridgepace/shared';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Column, FieldRow, FormTextField, Text} from '../../components/index.js';
import {DistancePresets} from '../../components/races/DistancePresets.jsx';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {formatTotalsInput} from './raceFormSchema.js';

const ELEVATION_NAMES = ['elevGainM', 'elevLossM'];
const TOTAL_NAMES = ['distanceM', ...ELEVATION_NAMES];

function RestoreTotalsButton({form: {control, course, setFields}, units}) {
  const {t} = useTranslation();
  const texts = useWatch({control, name: TOTAL_NAMES});
  const courseTexts = formatTotalsInput(getCourseTotals(course), units);
  if (TOTAL_NAMES.every((name, index) => texts[index] === courseTexts[name])) return null;
  return (
    <Button
      variant="link"
      label={t('races.form.restoreTotals')}
      onPress={() => setFields(courseTexts)}
    />
  );
}

export function TotalsFields({form}) {
  const {t} = useTranslation();
  const {units, unitLabels} = useUnitFormatters();
  const {control, course} = form;
  const type = useWatch({control, name: 'type'});
  return (
    <Column>
      <DistancePresets form={form} units={units} />
      <FormTextField
        control={control}
        name="distanceM"
        label={t('races.form.distanceM')}
        unit={unitLabels.distance}
        inputMode="decimal"
      />
      <FieldRow>
        {ELEVATION_NAMES.map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`races.form.${name}`)}
            unit={unitLabels.elevation}
            inputMode="numeric"
          />
        ))}
      </FieldRow>
      <Column gap="none" align="flex-start">
        <Text variant="caption" color="textMuted">
          {t(course ? 'races.form.overwriteHint' : 'races.form.lossHint', {context: type})}
        </Text>
        {course && <RestoreTotalsButton form={form} units={units} />}
      </Column>
    </Column>
  );
}
