import {View, useWindowDimensions} from 'react-native';
import {useTheme} from '../theme/index.js';
import {Icon} from './Icon.jsx';
import {Row} from './Layout.jsx';
import {Text} from './Text.jsx';

/** A line of text after a small icon, with an optional `hint` below. With `color` both are emphasised. */
export function IconLabel({
  icon,
  color,
  label,
  hint,
  variant = color ? 'captionStrong' : 'caption',
}) {
  const {fontScale} = useWindowDimensions();
  const {lineHeight} = useTheme().typography[variant];
  return (
    <Row gap="sm" align="flex-start">
      <View style={{height: lineHeight * fontScale, justifyContent: 'center'}}>
        <Icon icon={icon} color={color ?? 'textMuted'} size={16} />
      </View>
      <View style={{flex: 1}}>
        <Text variant={variant} color={color}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}
