function renderText(className, text) {
  return text ? `<bdi class="${className}">${text}</bdi>` : '';
}

/** Returns the four texts of a row as HTML. The English ones are empty on an Arabic-only card. */
export function renderRowParts({ label, value }, labelSuffix) {
  return {
    arabicLabel: renderText('label', label.arabic + labelSuffix),
    arabicValue: renderText('value', value.arabic),
    englishLabel: renderText('label english', value.english && label.english + labelSuffix),
    englishValue: renderText('value english', value.english),
  };
}

/** Each layout's card `width` in CSS pixels, its `css`, and the inner HTML of one `.row`. */
export const CARD_LAYOUTS = {
  // Each value is below its label.
  stacked: {
    width: 1080,
    css: `main { grid-template-columns: repeat(3, auto); gap: 16px 30px }
      .row div { display: flex; gap: 22px; align-items: baseline }`,
    renderRow: ({ arabicLabel, arabicValue, englishLabel, englishValue }) =>
      `<div>${arabicLabel}${englishLabel}</div><div>${arabicValue}</div><div>${englishValue}</div>`,
  },
  table: {
    width: 1080,
    css: `.row { display: flex; border: 1px solid var(--accent); margin-top: -1px }
      .row bdi { flex: 1; padding: 3px 12px; align-content: center; text-align: center }
      .row .label { flex: 0 0 190px; background: #8882; border-inline: 1px solid var(--accent) }
      .row:first-child .value.english { white-space: normal }`,
    renderRow: ({ arabicLabel, arabicValue, englishLabel, englishValue }) =>
      arabicLabel + arabicValue + englishValue + englishLabel,
  },
  // Two columns, with each English line below its Arabic line.
  paired: {
    width: 1040,
    css: `main { grid-template-columns: auto auto; gap: 12px 36px }
      .row div { display: flex; gap: 10px; align-items: baseline }`,
    renderRow: ({ arabicLabel, arabicValue, englishLabel, englishValue }) =>
      `<div>${arabicLabel}${arabicValue}</div><div>${englishValue}${englishLabel}</div>`,
  },
  // A portrait card, as a wallet app shows one: labels and values at opposite edges.
  wallet: {
    width: 760,
    css: `.card { min-height: 900px }
      .row { padding: 5px 0; border-bottom: 1px solid #8885 }
      .row div { display: flex; justify-content: space-between; align-items: baseline }`,
    renderRow: ({ arabicLabel, arabicValue, englishLabel, englishValue }) =>
      `<div>${arabicLabel}${arabicValue}</div><div>${englishLabel}${englishValue}</div>`,
  },
};
