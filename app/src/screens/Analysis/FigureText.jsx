import {Text} from '../../components/index.js';

// A number or time with its unit, which the formatters attach with a no-break space.
// A figure has a thousands separator, so four digits in a row are a year in a name.
const FIGURE_PATTERN = /(\b\d{1,3}(?:[.,:]\d+)*\b(?:%|\u00a0[a-z°/]+)?)/i;

/** A muted paragraph whose figures stand out, so that it can be skimmed. */
export function FigureText({text}) {
  return (
    <Text color="textMuted">
      {text.split(FIGURE_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="bodyStrong">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
