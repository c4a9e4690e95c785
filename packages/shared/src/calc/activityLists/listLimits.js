import {CodedError} from '../../CodedError.js';

export const MAX_ROW_COUNT = 100_000;
const MATCHES_PER_STEP = 50_000;

export function assertListLimit(name, count, maxCount) {
  if (count > maxCount) throw new CodedError('listTooLarge', `${name} exceeds ${maxCount}.`);
}

/** A parser allocates for each delimiter, and cannot be interrupted, so they are counted first. */
export function* assertCharacterCountsInSteps(text, maxCountsByCharacter) {
  for (const [character, maxCount] of Object.entries(maxCountsByCharacter)) {
    let count = 0;
    for (
      let index = text.indexOf(character);
      index >= 0;
      index = text.indexOf(character, index + 1)
    ) {
      if (++count % MATCHES_PER_STEP > 0) continue;
      assertListLimit(`The count of ${JSON.stringify(character)}`, count, maxCount);
      yield;
    }
  }
}
