// Shared by the wizard's comparison, the reviewer's templates, the policy screen and the PDF.

export const INSURANCE_TYPE_NAMES = { comprehensive: 'تأمين شامل', third_party: 'تأمين ضد الغير' };

/** One combined limit for injury, property and expenses, set by regulation. */
export const THIRD_PARTY_LIMIT_SAR = 10_000_000;

export const LIABILITY_COVERAGE = {
  item: 'المسؤولية المدنية تجاه الغير',
  explanation: 'يعوّض الآخرين عن الإصابة والوفاة وتلف الممتلكات إذا تسببت في حادث.',
};

/** Comprehensive items that share one sum insured: the vehicle's value. */
export const SUM_INSURED_COVERAGES = [
  { item: 'أضرار المركبة', explanation: 'إصلاح مركبتك بعد الحادث، أو تعويضك إذا تلفت كليًا.' },
  { item: 'الحريق والصواعق', explanation: 'يعوّضك إذا احترقت مركبتك أو أصابتها صاعقة.' },
  { item: 'السرقة', explanation: 'يعوّضك إذا سُرقت مركبتك.' },
  { item: 'الكوارث الطبيعية', explanation: 'يغطي أضرار السيول والبَرَد ونحوها.' },
];

export const TOWING_COVERAGE = {
  item: 'السحب والتخزين',
  explanation: 'نقل مركبتك وحفظها بعد الحادث.',
};

export const COVERAGE_ADD_ONS = [
  { item: 'مركبة بديلة', explanation: 'إيجار سيارة تستخدمها أثناء إصلاح مركبتك.' },
  { item: 'المساعدة على الطريق', explanation: 'تصلك المساعدة إذا تعطلت مركبتك.' },
  {
    item: 'الحوادث الشخصية للسائق',
    explanation: 'تعويض عن الوفاة والإصابة ومصاريف العلاج لك أو للسائق.',
  },
  { item: 'التغطية خارج المملكة', explanation: 'تغطي الحوادث في الدول المذكورة في وثيقتك.' },
  { item: 'السائقون ذوو الصلة', explanation: 'تسري التغطية إذا قاد المركبة قريبك أو سائقك الخاص.' },
];

const GENERAL_EXCLUSIONS = [
  'التفحيط والسباقات.',
  'القيادة تحت تأثير المخدرات أو الكحول.',
  'القيادة دون رخصة سارية.',
  'عكس السير أو قطع الإشارة الحمراء.',
  'تجاوز عدد الركاب المسموح إذا كان سبب الحادث.',
  'استخدام المركبة في غير الغرض المذكور في الوثيقة.',
  'تعمّد الحادث أو تقديم بيانات غير صحيحة.',
];

/** General guidance per insurance type, never the terms of a particular policy. */
export const USUAL_EXCLUSIONS = {
  comprehensive: GENERAL_EXCLUSIONS,
  third_party: [
    'أضرار مركبتك وإصابتك أنت أو سائقها.',
    'الحوادث خارج المملكة.',
    ...GENERAL_EXCLUSIONS,
  ],
};
