import {Text} from '../Text.jsx';

/** Axis text. It has a fixed position, so it cannot grow with the system text size. */
export function ChartLabel(props) {
  return (
    <Text variant="small" color="textMuted" align="center" allowFontScaling={false} {...props} />
  );
}
