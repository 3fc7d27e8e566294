import { sumBy } from 'es-toolkit';

// One member of a flat JSON object: its key, then a string's contents or a bare literal.
const JSON_MEMBER =
  /"(?<key>(?:[^"\\]|\\.)*)"\s*:\s*(?:"(?<string>(?:[^"\\]|\\.)*)"|(?<literal>[^\s,}]+))/dg;

function locateTokens(tokens) {
  let end = 0;
  return tokens.map(({ token, bytes, logprob }) => {
    const tokenBytes = Buffer.from(bytes ?? token);
    const start = end;
    end += tokenBytes.length;
    return { bytes: tokenBytes, start, end, logprob };
  });
}

/**
 * Maps each key of the flat JSON object in `content` to the joint probability of the `tokens` that
 * span its value. Matching is by bytes, because a token can end inside an Arabic letter. The map is
 * empty if `tokens` do not spell `content`.
 */
export function computeValueProbabilities(content, tokens) {
  const locatedTokens = locateTokens(tokens);
  const contentBytes = Buffer.from(content);
  // Reasoning or end-of-turn tokens may surround the content.
  const contentOffset = Buffer.concat(locatedTokens.map(({ bytes }) => bytes)).lastIndexOf(
    contentBytes,
  );
  if (contentOffset === -1) return new Map();

  // Latin-1 has one character per byte, so match indices are byte offsets.
  const members = [...contentBytes.toString('latin1').matchAll(JSON_MEMBER)];
  return new Map(
    members.map(({ groups, indices }) => {
      const [start, end] = (indices.groups.string ?? indices.groups.literal).map(
        (index) => index + contentOffset,
      );
      const valueTokens = locatedTokens.filter((token) => token.start < end && token.end > start);
      return [groups.key, Math.exp(sumBy(valueTokens, ({ logprob }) => logprob))];
    }),
  );
}
