import {View} from 'react-native';
import {Icon, Row, Text} from '../../components/index.js';

/** A caption after a small icon. With `color` both are emphasised. */
export function IconLabel({icon, color, label, hint}) {
  return (
    <Row gap="xs" align="flex-start">
      <View style={{paddingTop: 1}}>
        <Icon icon={icon} color={color ?? 'textMuted'} size={16} />
      </View>
      <View style={{flex: 1}}>
        <Text variant={color ? 'captionStrong' : 'caption'} color={color}>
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
