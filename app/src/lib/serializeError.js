const MAX_CAUSE_COUNT = 3;
const MAX_FRAME_COUNT = 6;
const MAX_MESSAGE_LENGTH = 200;

// Library messages can quote a position, an address, a token, a file name or the runner's text.
const REDACTIONS = [
  [/["“{][^]*["”}]|["“{][^]*/g, '<text>'],
  [/\S*@\S*/g, '<address>'],
  [/\S*:\/\/\S*|\B\/\S*(?: [^\s:]*)*/g, '<location>'],
  [/(?=[\w.-]*\d)[\w.-]{20,}|[\w-]{32,}/g, '<id>'],
  [/-?\d+(?:[.,]\d+)+|\d{5,}/g, '<number>'],
];

function redactText(value) {
  const text = String(value).slice(0, 5 * MAX_MESSAGE_LENGTH);
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  ).slice(0, MAX_MESSAGE_LENGTH);
}

/** `function line:column` of the innermost frames, which a build's source map resolves. */
function listStackFrames(stack) {
  const frames = String(stack).matchAll(/^\s*at (?:async )?(?:([\w$.]{1,40}) )?.*:(\d+:\d+)\)?$/gm);
  return [...frames]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, name = 'anonymous', offset]) => `  at ${name} ${offset}`);
}

/** `error` and its causes, outermost first. */
export function listErrorChain(error) {
  const chain = [error];
  while (chain.length <= MAX_CAUSE_COUNT && chain.at(-1)?.cause) chain.push(chain.at(-1).cause);
  return chain;
}

/** The names, codes and messages of `error` and its causes, and the root cause's stack, without personal data. */
export function serializeError(error) {
  const chain = listErrorChain(error);
  const headings = chain.map(item => {
    const labels = [item?.name, item?.code, item?.status].filter(label => label != null);
    return `${redactText(labels.join(' ') || typeof item)}: ${redactText(item?.message ?? item)}`;
  });
  return [headings.join('\ncaused by '), ...listStackFrames(chain.at(-1)?.stack)].join('\n');
}
