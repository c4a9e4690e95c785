import {useState} from 'react';
import {clampNumber} from '@ridgepace/shared';
import {Row} from '../Layout.jsx';
import {Metric} from '../Metric.jsx';
import {DenseText} from '../Text.jsx';
import {ScrubArea} from './ScrubArea.jsx';

const ACCESSIBILITY_STEP = 0.05;

/**
 * Follows a tap, a drag or a screen reader's swipe over `renderPlot(cursorShare)`, and shows
 * `getReadout(cursorShare)`, a list of Metric props, above it. `cursorShare` is 0 to 1 across the plot,
 * which starts `plotLeft` points from the left edge, and null before the first touch.
 */
export function ChartScrubber({plotLeft, plotWidth, description, getReadout, renderPlot, testID}) {
  const [cursorShare, setCursorShare] = useState(null);
  const readout = getReadout(cursorShare);

  const moveCursor = share => setCursorShare(clampNumber(share, 0, 1));

  return (
    <>
      <Row isWrapping gap="md" align="flex-start" testID={testID}>
        <DenseText>
          {readout.map((metric, index) => (
            <Metric key={index} variant="subheading" style={{minWidth: '28%'}} {...metric} />
          ))}
        </DenseText>
      </Row>
      <ScrubArea
        label={description}
        share={cursorShare ?? 0}
        valueText={readout.map(({label, value}) => `${label} ${value}`).join(', ')}
        onScrub={x => moveCursor((x - plotLeft) / (plotWidth || 1))}
        onStep={direction => moveCursor((cursorShare ?? 0) + direction * ACCESSIBILITY_STEP)}
      >
        {renderPlot(cursorShare)}
      </ScrubArea>
    </>
  );
}
