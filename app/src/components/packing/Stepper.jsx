import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {IconButton, Row, Text, useErrorToast} from '../index.js';

/**
 * `text` between a minus and a plus button. `decrease` and `increase` are `{label, isDisabled}`, and
 * the asynchronous `onStep` receives -1 or 1.
 */
export function Stepper({text, color, decrease, increase, onStep, isFullWidth}) {
  const showErrorToast = useErrorToast();
  return (
    <Row gap="xs">
      <IconButton icon={Minus} {...decrease} onPress={() => onStep(-1).catch(showErrorToast)} />
      <Text
        aria-live="polite"
        variant="subheading"
        color={color}
        align="center"
        style={isFullWidth ? {flex: 1} : {minWidth: 20}}
      >
        {text}
      </Text>
      <IconButton icon={Plus} {...increase} onPress={() => onStep(1).catch(showErrorToast)} />
    </Row>
  );
}
