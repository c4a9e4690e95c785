export const UNREACHABLE_MESSAGE = {
  title: 'No connection',
  text: 'Ridgepace cannot be reached. Check your signal; this page keeps trying.',
};

export const BUSY_MESSAGE = {
  title: 'Lots of people are watching',
  text: 'There is no room for another viewer just now. Keep this page open; it keeps trying.',
};

const END_TEXTS = {
  finished: 'The runner has finished the race.',
  stopped: 'The runner is no longer sharing their position.',
  expired:
    'This link ran out: links last 24 hours. It does not mean that anything is wrong. If the runner is still racing, they can send you a new one.',
  renewed: 'The runner has replaced this link with a new one. Look for it in your messages.',
};
const UNKNOWN_END_TEXT =
  'A link ends when the runner finishes or stops sharing, or after 24 hours. If they are still racing, ask them for a new one.';

/** `reason` is null when it is not known. */
export const getEndMessage = reason => ({
  title: 'Sharing ended',
  text: END_TEXTS[reason] ?? UNKNOWN_END_TEXT,
});
