import {View} from 'react-native';
import {useTheme} from '../../theme/index.js';
import {Text} from '../index.js';

const MIN_LARGE_SIZE = 32;

/** A race's priority as a letter in a circle of `size` points. */
export function PriorityMark({priority, size}) {
  const {colors, radii} = useTheme();
  const isMain = priority === 'A';
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: isMain ? colors.accent : colors.border,
      }}
    >
      <Text
        variant={size >= MIN_LARGE_SIZE ? 'subheading' : 'small'}
        color={isMain ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {priority}
      </Text>
    </View>
  );
}
