import { addDays, countDaysBetween } from '@mizalla/rules/dates';
import { hasValidLuhnDigit } from '@mizalla/rules/person-fields';
import { PLATE_LETTERS } from '@mizalla/rules/plate';
import { VEHICLE_COLOURS } from '@mizalla/rules/vehicle-catalogue';
import { computeVinCheckDigit } from '@mizalla/rules/vehicle-fields';
import { VEHICLE_MAKES } from '@mizalla/rules/vehicle-makes';
import { generateDigits } from '../synthetic-data/random.js';

// prettier-ignore
const MALE_NAMES = {
  مشعل: 'Mishal', نواف: 'Nawaf', راكان: 'Rakan', عبدالمجيد: 'Abdulmajeed', زياد: 'Ziyad',
  هشام: 'Hisham', وليد: 'Waleed', حمزة: 'Hamza', ثامر: 'Thamer', أنس: 'Anas', غازي: 'Ghazi',
  عبدالإله: 'Abdulilah', متعب: 'Mutaib', رائد: 'Raed', إسماعيل: 'Ismail', سليمان: 'Sulaiman',
  محمد: 'Mohammed', أحمد: 'Ahmed', ظافر: 'Dhafer', معاذ: 'Muath', جابر: 'Jaber', عوض: 'Awad',
};
// prettier-ignore
const FEMALE_NAMES = {
  جواهر: 'Jawaher', شهد: 'Shahad', غادة: 'Ghada', أروى: 'Arwa', لمياء: 'Lamia', بشاير: 'Bashayer',
  رهف: 'Rahaf', خلود: 'Kholoud', ابتسام: 'Ibtisam', وجدان: 'Wijdan',
};
// prettier-ignore
const CITIZEN_FAMILY_NAMES = {
  السبيعي: 'Alsubaie', الرويلي: 'Alruwaili', الثقفي: 'Althaqafi', البلوي: 'Albalawi',
  اليامي: 'Alyami', الخثعمي: 'Alkhathami', التويجري: 'Altuwaijri', باوزير: 'Bawazir',
  'آل مفرح': 'Al Mufarreh', الصاعدي: 'Alsaedi', الفيفي: 'Alfaifi', الهاجري: 'Alhajri',
};
// prettier-ignore
const RESIDENT_FAMILY_NAMES = {
  الشرقاوي: 'Elsharkawy', درويش: 'Darwish', الحلبي: 'Alhalabi', رمضان: 'Ramadan', قاسم: 'Qasim',
  الزعبي: 'Alzoubi', شاهين: 'Shaheen',
};
const LISTED_MAKES = VEHICLE_MAKES.filter(({ vinPrefixes }) => vinPrefixes.length > 0);
// A reader must also cope with vehicles that the app's catalogue lacks.
const UNLISTED_MAKES = [
  {
    name: 'سكودا',
    englishName: 'Skoda',
    vinPrefixes: ['TMB'],
    models: [{ name: 'فابيا', englishName: 'Fabia' }],
  },
  {
    name: 'أوبل',
    englishName: 'Opel',
    vinPrefixes: ['W0L'],
    models: [{ name: 'أسترا', englishName: 'Astra' }],
  },
];
const VIN_CHARACTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ0123456789';

export function generateDate(random, minDate, maxDate) {
  return addDays(minDate, random.integer(0, countDaysBetween(minDate, maxDate)));
}

/** Returns ten digits that start with `prefix` and pass the Luhn check. */
export function generateIdNumber(random, prefix) {
  const body = prefix + generateDigits(random, 8);
  return [...'0123456789'].map((checkDigit) => body + checkDigit).find(hasValidLuhnDigit);
}

export function generatePerson(random) {
  const isCitizen = random.bool(0.65);
  const isFemale = random.bool(0.35);
  const givenName = random.pick(Object.entries(isFemale ? FEMALE_NAMES : MALE_NAMES));
  const ancestorNames = random.sample(Object.entries(MALE_NAMES), isCitizen ? 2 : 1);
  const familyName = random.pick(
    Object.entries(isCitizen ? CITIZEN_FAMILY_NAMES : RESIDENT_FAMILY_NAMES),
  );
  const names = [givenName, ...ancestorNames, familyName];
  const prefixes = isCitizen && random.bool() ? ['', isFemale ? 'بنت ' : 'بن ', 'بن '] : [];
  return {
    isCitizen,
    name: names.map(([arabic], index) => (prefixes[index] ?? '') + arabic).join(' '),
    englishName: names.map(([, english]) => english.toUpperCase()).join(' '),
    nationalId: generateIdNumber(random, isCitizen ? '1' : '2'),
    birthDate: generateDate(random, '1955-01-01', '2005-12-31'),
  };
}

function generateVin(random, make) {
  const prefix = random.pick(make.vinPrefixes);
  const draft =
    prefix + random.string(11 - prefix.length, VIN_CHARACTERS) + generateDigits(random, 6);
  return draft.slice(0, 8) + computeVinCheckDigit(draft) + draft.slice(9);
}

export function generateVehicle(random) {
  const make = random.pick(random.bool(0.12) ? UNLISTED_MAKES : LISTED_MAKES);
  return {
    make,
    model: random.pick(make.models),
    colour: random.pick(VEHICLE_COLOURS),
    year: String(random.integer(2004, 2026)),
    vin: generateVin(random, make),
    plateLetters: random.string(3, PLATE_LETTERS.join('')),
    plateNumber: String(random.integer(1, random.pick([99, 999, 9999, 9999, 9999]))),
    sequenceNumber: random.integer(1, 9) + generateDigits(random, 8),
  };
}
