import {Text} from '../../components/index.js';

// A number or time with its unit, which the formatters attach with a no-break space.
const FIGURE_PATTERN = /(\b\d+(?:[.,:]\d+)*\b(?:%|\u00a0[a-z°/]+)?)/i;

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
