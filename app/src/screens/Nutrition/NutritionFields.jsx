import {useTranslation} from 'react-i18next';
import {FieldRow, Text, TextField} from '../../components/index.js';
import {NutritionWarnings} from '../../components/packing/NutritionWarnings.jsx';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {SETTING_NAMES} from './useNutritionForm.js';

export function NutritionFields({getFieldProps, settings, warnings, needsRehearsal}) {
  const {t} = useTranslation();
  const {unitLabels} = useUnitFormatters();

  return (
    <>
      <FieldRow>
        {SETTING_NAMES.map(name => (
          <TextField
            key={name}
            selectTextOnFocus
            inputMode="numeric"
            returnKeyType="done"
            label={t(`nutrition.settings.${name}.label`)}
            unit={t(`nutrition.settings.${name}.unit`, unitLabels)}
            {...getFieldProps(name)}
          />
        ))}
      </FieldRow>
      <NutritionWarnings warnings={warnings} settings={settings} />
      {needsRehearsal && (
        <Text variant="caption" color="textMuted">
          {t('nutrition.rehearse', {rate: settings.carbsGPerH})}
        </Text>
      )}
    </>
  );
}
