import {defineStyles} from '../theme/index.js';
import {Button} from './Button.jsx';
import {Column, Row} from './Layout.jsx';
import {Text} from './Text.jsx';

/** A titled block. `action` is `{label, onPress}`; `isProminent` gives Home's large uppercase title. */
export function Section({title, action, isProminent, children, ...props}) {
  const styles = useStyles();
  const hasTallHeader = Boolean(action) && !isProminent;
  return (
    <Column gap="sm" style={hasTallHeader ? styles.tallHeaderSection : styles.section} {...props}>
      <Row justify="space-between" style={hasTallHeader && styles.tallHeader}>
        <Text
          role="heading"
          aria-level={2}
          variant={isProminent ? 'title' : 'label'}
          color="textMuted"
          style={[styles.title, hasTallHeader && styles.tallHeaderTitle]}
        >
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = defineStyles(({spacing}) => ({
  section: {marginTop: spacing.sm},
  title: {textTransform: 'uppercase'},
  // The touch area of `action` is taller than the title, so it replaces the margins.
  tallHeaderSection: {marginTop: -spacing.xs},
  tallHeader: {marginBottom: -spacing.sm},
  tallHeaderTitle: {paddingVertical: spacing.sm},
}));
