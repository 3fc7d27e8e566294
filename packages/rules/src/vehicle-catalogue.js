import { cleanIdentifier, foldText } from './text.js';
import { VEHICLE_MAKES } from './vehicle-makes.js';

export const VEHICLE_COLOURS = [
  { name: 'أبيض', englishName: 'white' },
  { name: 'أسود', englishName: 'black' },
  { name: 'فضي', englishName: 'silver' },
  { name: 'رمادي', englishName: 'grey' },
  { name: 'رصاصي', englishName: 'graphite' },
  { name: 'أزرق', englishName: 'blue' },
  { name: 'كحلي', englishName: 'navy' },
  { name: 'أحمر', englishName: 'red' },
  { name: 'عنابي', englishName: 'maroon' },
  { name: 'بيج', englishName: 'beige' },
  { name: 'ذهبي', englishName: 'gold' },
  { name: 'بني', englishName: 'brown' },
  { name: 'أخضر', englishName: 'green' },
  { name: 'برتقالي', englishName: 'orange' },
  { name: 'أصفر', englishName: 'yellow' },
];

/** Finds a make, model or colour by its Arabic or English name, ignoring spelling variants. */
export function findCatalogueEntry(entries, name) {
  const foldedName = foldText(name);
  return entries.find((entry) =>
    [entry.name, entry.englishName].map(foldText).includes(foldedName),
  );
}

/** Returns the make whose prefix matches `vin`, preferring three characters over two. */
export function findMakeByVin(vin) {
  const cleanVin = cleanIdentifier(vin).toUpperCase();
  if (cleanVin.length < 3) return undefined;
  const findByPrefix = (prefix) => VEHICLE_MAKES.find((make) => make.vinPrefixes.includes(prefix));
  return findByPrefix(cleanVin.slice(0, 3)) ?? findByPrefix(cleanVin.slice(0, 2));
}
