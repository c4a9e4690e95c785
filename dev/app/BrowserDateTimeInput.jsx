import {useState} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../app/src/theme/index.js';

export function BrowserDateTimeInput({mode, value, onChange, label, style}) {
  const {colors, scheme, typography} = useTheme();
  // A native picker always has a value, so incomplete text stays here and never reaches `onChange`.
  const [draft, setDraft] = useState(null);

  function handleChange({target}) {
    const isComplete = target.validity.valid;
    setDraft(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
  }

  return (
    <View style={style}>
      <input
        required
        type={mode}
        aria-label={label}
        value={draft ?? value}
        {...(mode === 'date' && {min: '1900-01-01', max: '9999-12-31'})}
        onChange={handleChange}
        onBlur={() => setDraft(null)}
        style={{
          ...typography.input,
          flex: 1,
          minWidth: 0,
          height: 50,
          border: 0,
          padding: 0,
          outline: 0,
          background: 'none',
          color: colors.text,
          colorScheme: scheme,
        }}
      />
    </View>
  );
}
