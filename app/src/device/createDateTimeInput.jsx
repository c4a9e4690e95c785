import {getLocalTimeMs, getLocalWallClock} from '@ridgepace/shared';
import {Text} from '../components/Text.jsx';
import {Touchable} from '../components/Touchable.jsx';
import {formatClockTime, formatDate, getRegionalSettings} from '../i18n/formatters.js';
import {useTheme} from '../theme/index.js';

// A time is edited on a day without a daylight-saving change, and a date at noon.
const TIME_REFERENCE_DATE = '2025-01-15';

const convertToDate = (mode, value) =>
  new Date(
    mode === 'date' ? getLocalTimeMs(value, '12:00') : getLocalTimeMs(TIME_REFERENCE_DATE, value),
  );

/** The component's `value` is 'YYYY-MM-DD' when `mode` is 'date' and 'HH:mm' when it is 'time'. */
export function createDateTimeInput({DateTimePicker, DateTimePickerAndroid, platform}) {
  return function DateTimeInput({mode, value, onChange, label, style}) {
    const theme = useTheme();
    const pickerProps = {
      mode,
      value: convertToDate(mode, value),
      onValueChange: (event, date) => onChange(getLocalWallClock(date)[mode]),
    };
    if (platform === 'ios') {
      return (
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={label}
          themeVariant={theme.scheme}
          accentColor={theme.colors.accent}
        />
      );
    }
    const text = mode === 'date' ? formatDate(value) : formatClockTime(value);
    return (
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        style={style}
        onPress={() =>
          DateTimePickerAndroid.open({
            ...pickerProps,
            is24Hour: getRegionalSettings().uses24HourClock,
          })
        }
      >
        <Text variant="input">{text}</Text>
      </Touchable>
    );
  };
}
