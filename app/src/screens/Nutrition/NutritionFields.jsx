import {useTranslation} from 'react-i18next';
import {FieldRow, Notice, Text, TextField} from '../../components/index.js';
import {formatNumber} from '../../i18n/formatters.js';
import {useUnitFormatters} from '../../i18n/useUnitFormatters.js';
import {SETTING_NAMES} from './useNutritionForm.js';

export function NutritionFields({getFieldProps, settings, warnings, needsRehearsal}) {
  const {t} = useTranslation();
  const {formatVolume, unitLabels} = useUnitFormatters();

  function describeWarning({name, direction, rate, limit}) {
    const formatRate = name === 'waterMlPerH' ? formatVolume : formatNumber;
    return t(`nutrition.warnings.${name}.${direction}`, {
      context: rate > settings[name] ? 'heat' : undefined,
      rate: formatRate(rate),
      limit: formatRate(limit),
    });
  }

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
      {warnings.map(warning => (
        <Notice key={warning.name} tone="warning" message={describeWarning(warning)} />
      ))}
      {needsRehearsal && (
        <Text variant="caption" color="textMuted">
          {t('nutrition.rehearse', {rate: settings.carbsGPerH})}
        </Text>
      )}
    </>
  );
}
