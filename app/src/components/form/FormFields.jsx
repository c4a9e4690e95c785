// Fields bound to a react-hook-form `control` by `name`.
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ChipGroup, SegmentedControl} from '../Chip.jsx';
import {Row} from '../Layout.jsx';
import {DateTimeField, Field, TextField} from './Field.jsx';
import {DURATION_PARTS} from './fieldSchemas.js';

const NAME_INPUT_STYLE = {minHeight: 50, paddingVertical: 15};

function useFormField(control, name, rules) {
  const {field, fieldState} = useController({control, name, rules});
  const {value, onChange, onBlur, ref: registerInput} = field;
  return {value, onChange, onBlur, registerInput, error: fieldState.error?.message};
}

export function FormTextField({control, name, ...props}) {
  const {onChange, registerInput, ...field} = useFormField(control, name);
  return <TextField ref={registerInput} onChangeText={onChange} {...field} {...props} />;
}

/** A single line of text that wraps, so that a long name is fully visible. */
export function FormNameField({control, name = 'name', ...props}) {
  const {onChange, registerInput, ...field} = useFormField(control, name);
  return (
    <TextField
      ref={registerInput}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      style={NAME_INPUT_STYLE}
      // Pasted text can contain line breaks.
      onChangeText={text => onChange(text.replace(/[\r\n]+/g, ' '))}
      {...field}
      {...props}
    />
  );
}

export function FormDateTimeField({control, name, ...props}) {
  const {value, onChange, error} = useFormField(control, name);
  return <DateTimeField value={value} onChange={onChange} error={error} {...props} />;
}

/** `dependentNames` are fields whose validity depends on this one. */
export function FormChoiceField({control, name, dependentNames, options, isSegmented, ...props}) {
  const {value, onChange, error} = useFormField(control, name, {deps: dependentNames});
  const Choice = isSegmented ? SegmentedControl : ChipGroup;
  return (
    <Field error={error} {...props}>
      <Choice label={props.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** Separate hour, minute and second boxes, so that "45:30" is never ambiguous. */
export function FormDurationField({control, name, parts = DURATION_PARTS, ...props}) {
  const {t} = useTranslation();
  const {value, onChange, onBlur, registerInput, error} = useFormField(control, name);
  return (
    <Field error={error} {...props}>
      <Row gap="sm">
        {parts.map((part, index) => (
          <TextField
            key={part}
            ref={index === 0 ? registerInput : undefined}
            flex={1}
            inputMode="numeric"
            isInvalid={Boolean(error)}
            aria-label={t('common.labelWithUnit', {
              label: props.label,
              unit: t(`common.duration.names.${part}`),
            })}
            unit={t(`common.duration.symbols.${part}`)}
            value={value[part]}
            onChangeText={text => onChange({...value, [part]: text})}
            onBlur={onBlur}
          />
        ))}
      </Row>
    </Field>
  );
}
