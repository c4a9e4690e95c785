import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTheme} from '../theme/index.js';
import {Icon} from './Icon.jsx';
import {Column, Row} from './Layout.jsx';
import {Text} from './Text.jsx';
import {TONES} from './tones.js';

const FULL_WIDTH = {alignSelf: 'stretch'};

/** An inline message. `children` holds its actions. */
export function Notice({tone = 'neutral', icon, title, message, children, style, ...props}) {
  const {colors, radii, spacing} = useTheme();
  const {foreground, background} = TONES[tone];
  const defaultIcon = tone === 'warning' || tone === 'danger' ? TriangleAlert : Info;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[
        {padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors[background]},
        style,
      ]}
      {...props}
    >
      <Icon icon={icon ?? defaultIcon} color={foreground} />
      <Column flex={1} gap="xs" align="flex-start">
        {title ? (
          <Text variant="bodyStrong" style={FULL_WIDTH}>
            {title}
          </Text>
        ) : null}
        {message ? <Text style={FULL_WIDTH}>{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}
