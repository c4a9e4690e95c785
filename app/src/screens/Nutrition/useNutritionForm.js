import {useMemo, useState} from 'react';
import {z} from 'zod';
import {NUTRITION_LIMITS} from '@ridgepace/shared';
import {
  createNumberSchema,
  createQuantitySchema,
  formatQuantityInput,
  useErrorToast,
} from '../../components/index.js';
import {usePinnedUnits} from '../../data/profile/useUnits.jsx';
import {useRacePlanActions} from '../../data/racePlan/useRacePlanActions.js';
import {useNutritionSettings} from '../../data/racePlan/useRacePlanRecords.js';

export const SETTING_NAMES = Object.keys(NUTRITION_LIMITS);

const mapSettings = getValue =>
  Object.fromEntries(SETTING_NAMES.map(name => [name, getValue(name)]));

function createSettingsSchema(units, exactWaterMl) {
  return z.object(
    mapSettings(name =>
      name === 'waterMlPerH'
        ? createQuantitySchema({
            ...NUTRITION_LIMITS[name],
            quantity: 'volume',
            units,
            exactValues: [exactWaterMl],
          }).transform(Math.round)
        : createNumberSchema({...NUTRITION_LIMITS[name], isWhole: true}),
    ),
  );
}

/**
 * Applies and saves each keystroke. While a field's text is invalid its setting returns to the value
 * from before that edit, so typing "150" over "60" does not leave 15 in force.
 */
export function useNutritionForm(raceId) {
  const showErrorToast = useErrorToast();
  const units = usePinnedUnits();
  const storedSettings = useNutritionSettings(raceId);
  const {saveNutritionSettings} = useRacePlanActions(raceId);
  // By setting name: `value` is in force, and `fallback` is set until the field loses focus.
  const [edits, setEdits] = useState({});
  const [initialWaterMl] = useState(storedSettings.waterMlPerH);
  const schema = useMemo(
    () => createSettingsSchema(units, initialWaterMl),
    [units, initialWaterMl],
  );
  const settings = mapSettings(name => edits[name]?.value ?? storedSettings[name]);
  const formatSetting = name =>
    name === 'waterMlPerH'
      ? formatQuantityInput(settings[name], 'volume', units)
      : String(settings[name]);

  function changeText(name, text) {
    const fallback = edits[name]?.fallback ?? settings[name];
    const {data: value = fallback, error} = schema.shape[name].safeParse(text);
    setEdits(current => ({
      ...current,
      [name]: {text, value, fallback, error: error?.issues[0].message},
    }));
    saveNutritionSettings({[name]: value}).catch(showErrorToast);
  }

  function getFieldProps(name) {
    const edit = edits[name];
    return {
      value: edit?.text ?? formatSetting(name),
      // An empty field is a normal step in replacing a number.
      error: edit?.text === '' && edit.fallback !== undefined ? undefined : edit?.error,
      onChangeText: text => changeText(name, text),
      onBlur: () =>
        edit &&
        setEdits(current => ({...current, [name]: {...current[name], fallback: undefined}})),
    };
  }

  return {settings, getFieldProps};
}
