export interface ErrorText {
  name: string;
  message: string;
  stack: string;
}

const MOST_FRAMES = 30;

const KNOWN_NAME =
  /^(Refusal|Invariant Violation|(Abort|Aggregate|AsyncRequire|InvalidState|NotAllowed|NotFound|QuotaExceeded|Range|Reference|Security|Syntax|Type|URI|Zod)Error)$/;

/** The fixed words of the JavaScript engines, React and the bundler. */
const knownPhrases = [
  /Cannot (read|set|destructure) propert(y|ies)/,
  /Cannot convert (undefined|null)/,
  /is not (a function|a constructor|an object|defined|iterable|valid JSON)/,
  /doesn't exist/,
  /JSON Parse error/,
  /Invalid (time value|time zone|array length|URL|hook call)/,
  /Maximum (call stack size|update depth) exceeded/,
  /Minified React error #\d{1,3}\b/,
  /Rendered (more|fewer) hooks/,
  /Too many re-renders/,
  /Element type is invalid/,
  /Objects are not valid as a React child/,
  /Text strings must be rendered/,
  /Requiring unknown module/,
  /Cannot find native module/,
  /has been rejected/,
  /[Oo]ut of memory/,
];

/** A place in one of the app's own bundles. A browser's bundle goes by the hash that ends its name. */
const FRAME = /\b([\da-f]{32}\.js|index\.android\.bundle|main\.jsbundle):\d{1,6}:\d{1,8}(?=\)?$)/gm;

/**
 * An error can quote anything that was typed or stored, and no pattern tells a person's name from another word. So
 * nothing is struck out: only what is known to be the program's own is kept. A second pass changes nothing.
 */
export function withoutPersonalData({ name, message, stack }: ErrorText): ErrorText {
  const frames = stack.replace(`${name}: ${message}`, '').match(FRAME) ?? [];
  return {
    name: KNOWN_NAME.test(name) ? name : 'Error',
    message: knownPhrases.map((phrase) => phrase.exec(message)?.[0]).find(Boolean) ?? '',
    stack: frames.slice(0, MOST_FRAMES).join('\n'),
  };
}
