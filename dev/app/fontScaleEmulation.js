import {Dimensions} from 'react-native';

// react-native-web gives Text a `dir` attribute, and renders nested Text as a span.
const TEXT_SELECTOR = '[dir], span, input, textarea';
const SCALED_TEXT_RULE = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** react-native-web drops the scaling props, so they are read from the element's React owner. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute('data-scaled');
  if (fontScale === 1) return;

  // All reads precede all writes, so that the browser recalculates styles once.
  const scaledStyles = elements.map(element => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scaleLength = length =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    return {element, fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)};
  });
  for (const {element, fontSize, lineHeight} of scaledStyles) {
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.toggleAttribute('data-scaled', true);
  }
}

/**
 * Emulates the phone's text size setting, which react-native-web lacks. Call it before the first
 * render, so that its Dimensions listener precedes those of `useWindowDimensions`.
 */
export function createFontScaleEmulation() {
  let fontScale = 1;
  const observer = new MutationObserver(() => scaleText(fontScale));
  document.head.append(
    Object.assign(document.createElement('style'), {textContent: SCALED_TEXT_RULE}),
  );
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });

  return {
    setFontScale(value) {
      fontScale = value;
      if (fontScale === 1) observer.disconnect();
      else
        observer.observe(document.body, {
          childList: true,
          subtree: true,
          attributeFilter: ['class'],
        });
      scaleText(fontScale);
      visualViewport.dispatchEvent(new Event('resize'));
    },
  };
}
