import {View} from 'react-native';
import {ALL_WEEKDAYS, addCalendarDays} from '@ridgepace/shared';
import {Field, Row, Text, Touchable} from '../../components/index.js';
import {formatDate} from '../../i18n/formatters.js';
import {defineStyles} from '../../theme/index.js';

const REFERENCE_MONDAY = '2024-01-01';

/** `role` is 'checkbox' for several days or 'radio' for one. */
export function WeekdayField({
  role,
  selectedDays,
  enabledDays = ALL_WEEKDAYS,
  onPress,
  ...fieldProps
}) {
  const styles = useStyles();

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
        style={styles.target}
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
        justify="center"
      >
        {ALL_WEEKDAYS.map(renderDay)}
      </Row>
    </Field>
  );
}

const useStyles = defineStyles(({colors, radii}) => ({
  target: {flex: 1, padding: 2},
  day: {
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {backgroundColor: colors.text},
}));
