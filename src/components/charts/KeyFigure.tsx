import { AppText } from '../primitives/AppText';

const NUMBER_PATTERN = /(\d+)/;

/** The main figure of a chart or gauge, such as `2 min 10 s median`, with its numbers enlarged. */
export function KeyFigure({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color="textMuted">
      {text.split(NUMBER_PATTERN).map((part, index) =>
        NUMBER_PATTERN.test(part) ? (
          <AppText key={index} variant="value">
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}
