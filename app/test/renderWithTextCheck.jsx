import {render} from '@testing-library/react-native';
import {Profiler} from 'react';

function assertNoRawText(node, parentType) {
  if (typeof node === 'string') {
    throw new Error(`The string "${node}" is a child of <${parentType}> instead of <Text>.`);
  }
  if (node?.type !== 'Text') node?.children?.forEach(child => assertNoRawText(child, node.type));
}

/** Renders `element`, and fails on each update with a string outside Text, which only browsers accept. */
export function renderWithTextCheck(element) {
  let view = null;
  const checkTree = () => assertNoRawText({children: [view?.toJSON()].flat()});
  view = render(
    <Profiler id="textCheck" onRender={checkTree}>
      {element}
    </Profiler>,
  );
}
