import { describeCoverage, formatCoverageLimit } from '@mizalla/rules/coverage';
import { INSURANCE_TYPE_NAMES } from '@mizalla/rules/coverage-catalogue';
import {
  formatDate,
  formatMoney,
  formatPlate,
  formatVehicleName,
  isolateLeftToRight,
  localizeDigits,
} from '@mizalla/rules/formatting';

const USAGE_NAMES = { private: 'خصوصي', commercial: 'تجاري' };

function buildCoverageContent(policy) {
  const { sharedSumInsuredSar, rows } = describeCoverage(policy);
  return {
    heading: 'التغطيات وحدودها',
    note:
      sharedSumInsuredSar &&
      `القيمة التأمينية ${formatMoney(sharedSumInsuredSar)}، وهي مبلغ واحد مشترك بين التغطيات التي تقع ضمنها.`,
    rows: rows.map((row) => ({
      item: localizeDigits(row.item),
      explanation: row.explanation,
      limit: row.sharesSumInsured ? 'ضمن القيمة التأمينية' : formatCoverageLimit(row.limitSar),
    })),
  };
}

/** Returns every text of a policy's summary. A fact is a `[label, value]` pair. */
export function buildSummaryContent(policy) {
  const { insurer, vehicle } = policy;
  const supportPhone = isolateLeftToRight(localizeDigits(insurer.supportPhone));
  return {
    title: 'ملخص وثيقة التأمين',
    disclaimer: 'هذا ملخص وليس شهادة تأمين رسمية، والمرجع هو وثيقة شركة التأمين.',
    formatPageLabel: (pageNumber, pageCount) =>
      localizeDigits(`صفحة ${pageNumber} من ${pageCount}`),
    typeName: INSURANCE_TYPE_NAMES[policy.type],
    insurerName: localizeDigits(insurer.name),
    insurerContact: `خدمة العملاء: ${supportPhone} أو ${isolateLeftToRight(insurer.supportEmail)}`,
    factSections: [
      {
        heading: 'بيانات الوثيقة',
        facts: [
          ['المؤمَّن له', policy.holderName],
          ['تاريخ البدء', formatDate(policy.startDate)],
          ['تاريخ الانتهاء', formatDate(policy.endDate)],
          ['رقم الوثيقة', policy.policyNumber],
          ['قسط التأمين (شامل الضريبة)', formatMoney(policy.premiumSar)],
          ['مبلغ التحمل', policy.deductibleSar > 0 ? formatMoney(policy.deductibleSar) : 'لا يوجد'],
        ],
      },
      {
        heading: 'المركبة',
        facts: [
          ['الماركة والطراز', formatVehicleName(vehicle)],
          ['سنة الصنع', localizeDigits(vehicle.year)],
          ['اللوحة', formatPlate(vehicle)],
          ['رقم الهيكل', vehicle.vin],
          ['الرقم التسلسلي', localizeDigits(vehicle.sequenceNumber)],
          ['الاستخدام', USAGE_NAMES[vehicle.usage]],
        ],
      },
    ],
    coverage: buildCoverageContent(policy),
  };
}
