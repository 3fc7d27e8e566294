import { convertToHijri } from '@mizalla/rules/calendars';
import { formatPlate } from '@mizalla/rules/formatting';
import { LATIN_BY_PLATE_LETTER } from '@mizalla/rules/plate';
import { convertToArabicDigits } from '@mizalla/rules/text';
import { generateDate, generateIdNumber, generatePerson, generateVehicle } from './records.js';

/** The Arabic and the English wordings of each row's label. */
// prettier-ignore
const LABELS = {
  fullName: [['الاسم', 'الاسم الكامل', 'اسم حامل البطاقة'], ['Name', 'Full Name']],
  nationalId: [['رقم الهوية', 'رقم السجل المدني', 'رقم الهوية الوطنية'], ['ID Number', 'ID No.']],
  residentId: [['رقم الإقامة', 'رقم الهوية', 'الرقم'], ['Iqama No.', 'ID Number']],
  birthDate: [['تاريخ الميلاد', 'تاريخ الولادة', 'الميلاد'], ['Date of Birth', 'Birth Date']],
  expiryDate: [['صالحة حتى', 'تاريخ الانتهاء', 'تنتهي في', 'الانتهاء'], ['Valid Until', 'Expires', 'Date of Expiry']],
  issueDate: [['تاريخ الإصدار', 'صدرت في', 'الإصدار'], ['Issued', 'Date of Issue']],
  issuePlace: [['مكان الإصدار', 'جهة الإصدار'], ['Place of Issue']],
  employerId: [['رقم صاحب العمل', 'رقم المنشأة'], ['Employer No.']],
  copyNumber: [['النسخة', 'نسخة رقم'], ['Copy']],
  licenseType: [['فئة الرخصة', 'نوع الرخصة', 'الفئة'], ['Class', 'Licence Type']],
  bloodGroup: [['فصيلة الدم', 'الفصيلة'], ['Blood Group']],
  ownerName: [['المالك', 'مالك المركبة', 'اسم المالك'], ['Owner', 'Owner Name']],
  ownerId: [['رقم هوية المالك', 'هوية المالك'], ['Owner ID', 'Owner ID No.']],
  userId: [['هوية المستخدم', 'رقم هوية المستخدم'], ['User ID']],
  plate: [['اللوحة', 'رقم اللوحة', 'لوحة المركبة'], ['Plate No.', 'Plate']],
  make: [['الشركة الصانعة', 'ماركة المركبة', 'الصانع'], ['Make', 'Manufacturer']],
  model: [['الطراز', 'طراز المركبة'], ['Model']],
  year: [['سنة الصنع', 'سنة الموديل', 'عام الصنع'], ['Model Year', 'Year']],
  colour: [['لون المركبة', 'اللون', 'اللون الأساسي'], ['Colour', 'Color']],
  vin: [['رقم الهيكل', 'رقم الشاصي', 'الهيكل'], ['Chassis No.', 'VIN']],
  sequenceNumber: [['الرقم التسلسلي', 'رقم التسلسل'], ['Sequence No.', 'Serial Number']],
  weight: [['الوزن', 'الوزن الفارغ'], ['Weight']],
  registrationType: [['نوع التسجيل', 'فئة التسجيل'], ['Registration Type']],
};
const CITIES = [
  ['تبوك', 'Tabuk'],
  ['أبها', 'Abha'],
  ['حائل', 'Hail'],
  ['الخبر', 'Khobar'],
];
const LICENSE_TYPES = [
  ['خصوصي', 'Private'],
  ['خاصة', 'Private'],
  ['عمومي', 'Public'],
  ['دراجة آلية', 'Motorcycle'],
  ['نقل ثقيل', 'Heavy Transport'],
];
const REGISTRATION_TYPES = [
  ['خصوصي', 'Private'],
  ['نقل خاص', 'Private Transport'],
];

// A printed value is a pair of its Arabic and its English text.

function formatEntry({ name, englishName }) {
  return [name, englishName];
}

function formatDigits(digits) {
  return [convertToArabicDigits(digits), String(digits)];
}

function formatCardDate(isoDate, { isDayFirst, hasEra }, { isHijri = true } = {}) {
  const { year, month, day } = convertToHijri(isoDate);
  const gregorianParts = isoDate.split('-');
  const joinParts = (parts) =>
    (isDayFirst ? parts.toReversed() : parts)
      .map((part) => String(part).padStart(2, '0'))
      .join('/');
  const arabic = convertToArabicDigits(joinParts(isHijri ? [year, month, day] : gregorianParts));
  const era = isHijri ? 'هـ' : 'م';
  return [hasEra ? `${arabic} ${era}` : arabic, joinParts(gregorianParts)];
}

function formatCardPlate(vehicle) {
  const latinLetters = [...vehicle.plateLetters].map((letter) => LATIN_BY_PLATE_LETTER[letter]);
  return [
    formatPlate(vehicle).replaceAll('ا', 'أ'),
    [vehicle.plateNumber, ...latinLetters.reverse()].join(' '),
  ];
}

function describeHolder(person, dateStyle) {
  const { name: fullName, nationalId, birthDate, isCitizen } = person;
  return {
    fields: { fullName, nationalId, birthDate },
    values: {
      fullName: formatEntry(person),
      [isCitizen ? 'nationalId' : 'residentId']: formatDigits(nationalId),
      birthDate: formatCardDate(birthDate, dateStyle, { isHijri: isCitizen }),
    },
  };
}

function describeIdentity(random, person, dateStyle) {
  const { fields, values } = describeHolder(person, dateStyle);
  const decoy = person.isCitizen
    ? { copyNumber: formatDigits(random.integer(1, 6)) }
    : { employerId: formatDigits(generateIdNumber(random, random.pick(['1', '7']))) };
  return {
    title: person.isCitizen
      ? ['الهوية الوطنية', 'National ID Card']
      : [random.pick(['هوية مقيم', 'رخصة إقامة']), 'Resident Identity'],
    fields,
    values: { ...values, ...decoy, issuePlace: random.pick(CITIES) },
  };
}

function describeLicense(random, person, dateStyle) {
  const { fields, values } = describeHolder(person, dateStyle);
  const licenseType = random.pick(LICENSE_TYPES);
  return {
    title: [random.pick(['رخصة قيادة', 'رخصة قيادة مركبة', 'رخصة سياقة']), 'Driving Licence'],
    fields: { ...fields, licenseType: licenseType[0] },
    values: { ...values, licenseType, bloodGroup: [random.pick(['A+', 'B+', 'O+', 'AB-']), ''] },
  };
}

function describeRegistration(random, person) {
  const vehicle = generateVehicle(random);
  const { make, model, colour } = vehicle;
  return {
    title: [random.pick(['رخصة سير', 'استمارة مركبة', 'رخصة سير المركبة']), 'Vehicle Registration'],
    fields: {
      ownerName: person.name,
      ownerId: person.nationalId,
      ...vehicle,
      make: make.name,
      model: model.name,
      colour: colour.name,
    },
    values: {
      ownerName: formatEntry(person),
      ownerId: formatDigits(person.nationalId),
      plate: formatCardPlate(vehicle),
      make: formatEntry(make),
      model: formatEntry(model),
      colour: formatEntry(colour),
      year: formatDigits(vehicle.year),
      vin: [vehicle.vin, ''],
      sequenceNumber: formatDigits(vehicle.sequenceNumber),
      weight: formatDigits(random.integer(1900, 2100)),
      ...(random.bool()
        ? { userId: formatDigits(generateIdNumber(random, '1')) }
        : { registrationType: random.pick(REGISTRATION_TYPES) }),
    },
  };
}

const DESCRIBE_BY_KIND = {
  identity: describeIdentity,
  license: describeLicense,
  registration: describeRegistration,
};

/**
 * Generates what a card prints (`title`, `nameRow` and shuffled `rows`, which include decoys) and
 * the `fields` that a reader should extract from it.
 */
export function generateCardContent(random, { kind, script }) {
  const dateStyle = { isDayFirst: random.bool(0.3), hasEra: random.bool() };
  const { title, fields, values } = DESCRIBE_BY_KIND[kind](
    random,
    generatePerson(random),
    dateStyle,
  );
  const expiryDate = generateDate(random, '2027-06-01', '2036-12-31');
  const dateValues = {
    expiryDate: formatCardDate(expiryDate, dateStyle),
    issueDate: formatCardDate(generateDate(random, '2023-01-01', '2026-12-31'), dateStyle),
  };

  const selectScripts = ([arabic, english]) => ({
    arabic,
    english: script === 'bilingual' ? english : '',
  });
  const [nameRow, ...rows] = Object.entries({ ...values, ...dateValues }).map(([key, value]) => ({
    label: selectScripts(LABELS[key].map((wordings) => random.pick(wordings))),
    value: selectScripts(value),
  }));
  return {
    title: selectScripts(title),
    nameRow,
    rows: random.shuffle(rows),
    fields: { ...fields, expiryDate },
  };
}
