import {Button} from './Button.jsx';
import {Column, Row} from './Layout.jsx';
import {Text} from './Text.jsx';

/** A titled block. `action` is `{label, onPress}`; `isProminent` gives Home's large uppercase title. */
export function Section({title, action, isProminent, children, ...props}) {
  return (
    <Column gap="sm" style={{marginTop: 8}} {...props}>
      <Row justify="space-between">
        <Text
          role="heading"
          aria-level={2}
          variant={isProminent ? 'title' : 'label'}
          color="textMuted"
          style={{textTransform: 'uppercase'}}
        >
          {title}
        </Text>
        {action && <Button variant="link" {...action} />}
      </Row>
      {children}
    </Column>
  );
}
