import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Children, Fragment} from 'react';
import {Switch, View} from 'react-native';
import {defineStyles, useTheme} from '../theme/index.js';
import {Card} from './Card.jsx';
import {Icon, OptionalIcon} from './Icon.jsx';
import {Column, Divider} from './Layout.jsx';
import {Text} from './Text.jsx';
import {Touchable} from './Touchable.jsx';

/** A card of rows separated by dividers. */
export function ListGroup({children, ...props}) {
  const styles = useStyles();
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/**
 * `children` follow the subtitle and `value` is trailing text. `leading` replaces the icon, and
 * `trailing` the chevron that a pressable row shows.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  color = 'text',
  children,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      {icon && (
        <OptionalIcon icon={icon} color={color === 'text' ? 'textMuted' : color} size={22} />
      )}
      <Column flex={1} gap="none">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {value ? (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ? (
        <View>{trailing}</View>
      ) : (
        trailing !== false && props.onPress && <Icon icon={ChevronRight} color="textMuted" />
      )}
    </Container>
  );
}

export function SwitchRow({isOn, onChange, isDisabled, ...props}) {
  const {colors} = useTheme();
  return (
    <ListRow
      {...props}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={props.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={{false: colors.controlBorder, true: colors.accent}}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
        />
      }
    />
  );
}

const useStyles = defineStyles(({spacing}) => ({
  group: {gap: 0, paddingVertical: 0},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  value: {maxWidth: '50%'},
}));
