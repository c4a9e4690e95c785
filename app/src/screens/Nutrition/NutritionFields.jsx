import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice, Row, Text, TextField} from '../../components/index.js';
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
      <Row isWrapping align="flex-start">
        {SETTING_NAMES.map(name => (
          <View key={name} style={{flexGrow: 1, flexBasis: '40%'}}>
            <TextField
              selectTextOnFocus
              inputMode="numeric"
              returnKeyType="done"
              label={t(`nutrition.settings.${name}.label`)}
              unit={t(`nutrition.settings.${name}.unit`, unitLabels)}
              {...getFieldProps(name)}
            />
          </View>
        ))}
      </Row>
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
