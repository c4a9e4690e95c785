import {View} from 'react-native';
import {useTheme} from '../theme/index.js';

/** Vertical layout. `gap` names a spacing token, or is 'none'. */
export function Column({gap = 'md', align, justify, flex, style, ...props}) {
  const {spacing} = useTheme();
  return (
    <View
      style={[{gap: spacing[gap], alignItems: align, justifyContent: justify, flex}, style]}
      {...props}
    />
  );
}

export function Row({align = 'center', isWrapping, style, ...props}) {
  return (
    <Column
      align={align}
      style={[{flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap'}, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={{height: 1, backgroundColor: useTheme().colors.border}} />;
}
