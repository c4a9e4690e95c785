import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Children} from 'react';
import {useTheme} from '../theme/index.js';
import {OptionalIcon} from './Icon.jsx';
import {Column, Row} from './Layout.jsx';
import {Text} from './Text.jsx';
import {TONES} from './tones.js';

const FULL_WIDTH = {alignSelf: 'stretch'};

/** An inline message. `children` holds its actions. */
export function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  messageVariant,
  children,
  style,
  ...props
}) {
  const {colors, radii, spacing} = useTheme();
  const {foreground, background} = TONES[tone];
  const defaultIcon = tone === 'warning' || tone === 'danger' ? TriangleAlert : Info;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[
        {padding: spacing.lg, borderRadius: radii.md, backgroundColor: colors[background]},
        // The touch area of a link button already extends below its label.
        Children.toArray(children).length > 0 && {paddingBottom: spacing.xs},
        style,
      ]}
      {...props}
    >
      <OptionalIcon icon={icon ?? defaultIcon} color={foreground} />
      <Column flex={1} gap="xs" align="flex-start">
        {title ? (
          <Text variant="bodyStrong" style={FULL_WIDTH}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={messageVariant} style={FULL_WIDTH}>
            {message}
          </Text>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}
