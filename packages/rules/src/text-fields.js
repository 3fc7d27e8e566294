import { cleanMultilineText, cleanText } from './text.js';

/**
 * The result of every `parse…` function in this package. `error` and `warning` are keys of
 * ERROR_MESSAGES and WARNING_MESSAGES. A value with a warning is still stored.
 * @typedef {{value: *, warning?: string} | {error: string}} ParseResult
 */

function createTextParser({ maxLength, tooLongError, cleanInput = cleanText }) {
  return (input) => {
    const value = cleanInput(input);
    if (value === '') return { error: 'required' };
    return value.length > maxLength ? { error: tooLongError } : { value };
  };
}

/** For a city, make, model, colour or licence type. */
export const parseShortText = createTextParser({
  maxLength: 60,
  tooLongError: 'short_text_too_long',
});

/** For a subject, insurer name or coverage item. */
export const parseTitle = createTextParser({ maxLength: 150, tooLongError: 'title_too_long' });

export const parseRejectionReason = createTextParser({
  maxLength: 1000,
  tooLongError: 'reason_too_long',
  cleanInput: cleanMultilineText,
});

export const parseSupportMessage = createTextParser({
  maxLength: 5000,
  tooLongError: 'message_too_long',
  cleanInput: cleanMultilineText,
});
