import {formatNumber} from '../../i18n/formatters.js';
import {Column, Row, Text} from '../index.js';

/** The heavy numeral of a hero, with `caption` above it and `unit` beside it. */
export function LeadCount({caption, count, unit, testID}) {
  return (
    <Column accessible gap="none">
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
      <Row gap="sm" align="baseline">
        <Text testID={testID} variant="display" color="accent" style={{flexShrink: 0}}>
          {formatNumber(count)}
        </Text>
        <Text variant="subheading">{unit}</Text>
      </Row>
    </Column>
  );
}
