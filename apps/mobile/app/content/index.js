import { INSURANCE_TYPE_NAMES } from '@mizalla/rules/coverage-catalogue';
import { formatNumber } from '@mizalla/rules/formatting';
import { ERROR_MESSAGES, WARNING_MESSAGES } from '@mizalla/rules/messages';
import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ar as selectArabicPluralForm } from 'make-plural';
import account from './account';
import applications from './applications';
import common, { DEVICE_ERROR_MESSAGES } from './common';
import documents from './documents';
import policies from './policies';
import review from './review';
import vehicles from './vehicles';
import wizard from './wizard';

const TRANSLATIONS = {
  ...common,
  ...account,
  ...vehicles,
  ...documents,
  ...wizard,
  ...applications,
  ...policies,
  ...review,
  insuranceTypes: INSURANCE_TYPE_NAMES,
  errors: { ...ERROR_MESSAGES, ...DEVICE_ERROR_MESSAGES },
  warnings: WARNING_MESSAGES,
};

const i18n = new I18n({ ar: TRANSLATIONS }, { locale: 'ar', defaultLocale: 'ar' });
i18n.pluralization.register('ar', createPluralizer({ pluralizer: selectArabicPluralForm }));

/** Numbers are interpolated in Arabic-Indic digits. `count` selects the plural form and shows as %{n}. */
export function getText(key, { count, ...values } = {}) {
  const entries = Object.entries({ ...values, n: count }).map(([name, value]) => [
    name,
    typeof value === 'number' ? formatNumber(value) : value,
  ]);
  return i18n.t(key, { ...Object.fromEntries(entries), count });
}

function formatWaitTime(seconds) {
  if (seconds <= 60) return getText('time.seconds', { count: seconds });
  if (seconds <= 3600) return getText('time.minutes', { count: Math.ceil(seconds / 60) });
  return getText('time.hours', { count: Math.ceil(seconds / 3600) });
}

export function getErrorText({ code, fields = {}, retryAfterSeconds }) {
  if (code === 'too_many_requests' && retryAfterSeconds)
    return getText('common.retryAfter', { duration: formatWaitTime(retryAfterSeconds) });
  return (
    Object.values(fields)[0] ??
    getText(`errors.${code}`, { defaultValue: ERROR_MESSAGES.internal_error })
  );
}

/** For a react-hook-form error, whose message is an error code unless it came from the server. */
export function getFieldErrorText(fieldError) {
  if (!fieldError?.message) return undefined;
  return fieldError.type === 'server'
    ? fieldError.message
    : getErrorText({ code: fieldError.message });
}
