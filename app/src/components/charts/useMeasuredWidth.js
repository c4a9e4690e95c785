import {useState} from 'react';

/** Returns the width of the view that has the returned `onLayout` handler, or 0 before its first layout. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  // A screen that another one covers may report no size.
  const handleLayout = ({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width);
  return [width, handleLayout];
}
