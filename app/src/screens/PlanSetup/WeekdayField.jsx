import {View, useWindowDimensions} from 'react-native';
import {ALL_WEEKDAYS, addCalendarDays} from '@ridgepace/shared';
import {Field, Row, Text, Touchable} from '../../components/index.js';
import {formatDate} from '../../i18n/formatters.js';
import {defineStyles} from '../../theme/index.js';

const REFERENCE_MONDAY = '2024-01-01';
// Seven 44-point targets and the gutters.
const MIN_SINGLE_ROW_WIDTH = 340;

/** `role` is 'checkbox' for several days or 'radio' for one. */
export function WeekdayField({
  role,
  selectedDays,
  enabledDays = ALL_WEEKDAYS,
  onPress,
  ...fieldProps
}) {
  const styles = useStyles();
  const hasTwoRows = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;

  function renderDay(weekday) {
    const date = addCalendarDays(REFERENCE_MONDAY, weekday);
    const isSelected = selectedDays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role={role}
        aria-label={formatDate(date, 'longWeekday')}
        aria-checked={isSelected}
        isDisabled={!enabledDays.includes(weekday)}
        style={hasTwoRows ? styles.wrappedTarget : styles.target}
        onPress={() => onPress(weekday)}
      >
        <View style={[styles.day, isSelected && styles.selected]}>
          <Text
            variant="small"
            color={isSelected ? 'background' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {formatDate(date, 'weekday')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Field {...fieldProps}>
      <Row
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={fieldProps.label}
        gap="none"
        isWrapping={hasTwoRows}
      >
        {ALL_WEEKDAYS.map(renderDay)}
      </Row>
    </Field>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  target: {flex: 1, padding: 2},
  wrappedTarget: {width: '25%', padding: 2},
  day: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.text},
}));
