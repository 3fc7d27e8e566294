import { DOCUMENT_FIELDS } from '@mizalla/rules/document-fields';
import { formatFieldValue } from './fieldValues';

export function listComparisonRows(application, kind) {
  const extractedFields = application.review?.extractions[kind]?.fields ?? {};
  return Object.keys(DOCUMENT_FIELDS[kind])
    .map((key) => {
      const extracted = formatFieldValue(key, extractedFields[key]?.value);
      const confirmed = formatFieldValue(key, application.applicantData[kind][key]);
      return {
        key,
        extracted,
        confirmed,
        confidence: extractedFields[key]?.confidence,
        isCorrected: extracted !== '' && extracted !== confirmed,
      };
    })
    .filter(({ extracted, confirmed }) => extracted || confirmed)
    .sort((first, second) => Number(second.isCorrected) - Number(first.isCorrected));
}
