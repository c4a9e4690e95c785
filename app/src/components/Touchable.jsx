import {Pressable} from 'react-native';
import {defineStyles} from '../theme/index.js';

/** The base of every control: a 44-point target with pressed and disabled feedback. */
export function Touchable({role = 'button', isDisabled, style, ...props}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = defineStyles(({minTouchSize}) => ({
  target: {minHeight: minTouchSize, minWidth: minTouchSize},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
}));
