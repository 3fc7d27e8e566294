/** Splits `text` into the prefix and suffix it shares with `otherText`, and the changed part between. */
export function splitChangedPart(text, otherText) {
  const maxSharedLength = Math.min(text.length, otherText.length);

  let prefixLength = 0;
  while (prefixLength < maxSharedLength && text[prefixLength] === otherText[prefixLength])
    prefixLength += 1;

  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    text.at(-1 - suffixLength) === otherText.at(-1 - suffixLength)
  )
    suffixLength += 1;

  const changeEnd = text.length - suffixLength;
  return {
    prefix: text.slice(0, prefixLength),
    changed: text.slice(prefixLength, changeEnd),
    suffix: text.slice(changeEnd),
  };
}
