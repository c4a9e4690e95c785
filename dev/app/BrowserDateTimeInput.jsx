import {useState} from 'react';
import {View} from 'react-native';
import {Text} from '../../app/src/components/Text.jsx';
import {formatClockTime, formatDate} from '../../app/src/i18n/formatters.js';
import {useTheme} from '../../app/src/theme/index.js';

/** Shows `value` as Android does, and the browser's own input while it has the focus. */
export function BrowserDateTimeInput({mode, value, onChange, label, style}) {
  const {colors, scheme, typography} = useTheme();
  // A native picker always has a value, so incomplete text stays here and never reaches `onChange`.
  const [draft, setDraft] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleChange({target}) {
    const isComplete = target.validity.valid;
    setDraft(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
  }

  return (
    <View style={style}>
      {!isFocused && (
        <Text aria-hidden variant="input">
          {mode === 'date' ? formatDate(value) : formatClockTime(value)}
        </Text>
      )}
      <input
        required
        type={mode}
        aria-label={label}
        value={draft ?? value}
        {...(mode === 'date' && {min: '1900-01-01', max: '9999-12-31'})}
        onChange={handleChange}
        onClick={event => event.target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setDraft(null);
          setIsFocused(false);
        }}
        style={{
          ...typography.input,
          position: 'absolute',
          inset: 0,
          opacity: isFocused ? 1 : 0,
          border: 0,
          padding: 'inherit',
          outline: 0,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
        }}
      />
    </View>
  );
}
