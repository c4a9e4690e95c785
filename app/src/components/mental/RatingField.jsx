import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field, SegmentedControl} from '../index.js';
import {RATINGS} from './ratingScales.js';

const OPTIONS = RATINGS.map(value => ({value, label: String(value)}));

export function RatingField({control, name}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const {value, onChange} = field;
  const label = t(`mental.${name}.label`);
  return (
    <Field
      label={label}
      hint={t(`mental.${name}.${value ?? 'hint'}`)}
      error={fieldState.error?.message}
    >
      <SegmentedControl label={label} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
