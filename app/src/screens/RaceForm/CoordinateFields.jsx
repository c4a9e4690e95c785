import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {splitCoordinatePair} from '@ridgepace/shared';
import {FieldRow, FormTextField} from '../../components/index.js';

// The decimal keypad of iOS has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'});

function CoordinateField({form: {control, setFields}, axis}) {
  const {t} = useTranslation();
  const name = `${axis}Text`;
  const previousText = useWatch({control, name});

  function handleChangeText(text) {
    const isPasted = text.slice(0, -1) !== previousText;
    const pair = isPasted && splitCoordinatePair(text);
    setFields(pair ? {latText: pair[0], lonText: pair[1]} : {[name]: text});
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`races.form.coordinates.${axis}.label`)}
      hint={t(`races.form.coordinates.${axis}.hint`)}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCorrect={false}
      maxLength={60}
      onChangeText={handleChangeText}
    />
  );
}

/** A pair pasted into either field fills both. */
export function CoordinateFields({form}) {
  return (
    <FieldRow>
      <CoordinateField form={form} axis="lat" />
      <CoordinateField form={form} axis="lon" />
    </FieldRow>
  );
}
