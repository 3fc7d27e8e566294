import { formatPlate, formatPlateLetter } from '@mizalla/rules/formatting';
import { LATIN_BY_PLATE_LETTER } from '@mizalla/rules/plate';
import { convertToArabicDigits } from '@mizalla/rules/text';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getText } from '../../../content';
import { COLORS, FONT_FAMILIES } from '../../../design-system/tokens';

const DIMENSIONS = {
  regular: { width: 112, height: 44, fontSize: 11 },
  large: { width: 152, height: 60, fontSize: 15 },
  display: { width: 228, height: 90, fontSize: 22 },
};

const Character = ({ text, fontSize, lineHeight = fontSize * 1.85 }) => (
  <Text allowFontScaling={false} style={[styles.character, { fontSize, lineHeight }]}>
    {text}
  </Text>
);

// One text node per character, so that Arabic letters never join.
const CharacterRow = ({ characters, fontSize, style }) => (
  <View style={[styles.characterRow, style]}>
    {characters.map((character, index) => (
      <Character key={index} text={character} fontSize={fontSize} />
    ))}
  </View>
);

const PlateSection = ({ arabicCharacters, latinCharacters, fontSize }) => (
  <View style={styles.section}>
    <CharacterRow characters={arabicCharacters} fontSize={fontSize} />
    <CharacterRow characters={latinCharacters} fontSize={fontSize} style={styles.latinRow} />
  </View>
);

const Plate = ({ vehicle, size = 'regular' }) => {
  const { width, height, fontSize } = DIMENSIONS[size];
  const letters = [...vehicle.plateLetters];
  // Rows run right to left, and a number reads left to right.
  const digits = [...vehicle.plateNumber].reverse();
  return (
    <View
      accessible
      role="img"
      aria-label={getText('vehicles.plateLabel', { plate: formatPlate(vehicle) })}
      style={[styles.plate, { width, height }]}
    >
      <View style={styles.countryStrip}>
        {[...'KSA'].map((letter) => (
          <Character key={letter} text={letter} fontSize={fontSize * 0.6} lineHeight={fontSize} />
        ))}
      </View>
      <PlateSection
        arabicCharacters={letters.map(formatPlateLetter)}
        latinCharacters={letters.map((letter) => LATIN_BY_PLATE_LETTER[letter] ?? '-')}
        fontSize={fontSize}
      />
      <PlateSection
        arabicCharacters={digits.map(convertToArabicDigits)}
        latinCharacters={digits}
        fontSize={fontSize}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    borderWidth: 1.5,
    borderColor: COLORS.ink,
    borderRadius: 6,
    backgroundColor: COLORS.paper,
  },
  countryStrip: { width: '12%', alignItems: 'center', justifyContent: 'center' },
  section: { flex: 1, borderStartWidth: 1, borderColor: COLORS.ink },
  characterRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  latinRow: { borderTopWidth: 1, borderColor: COLORS.ink },
  character: { color: COLORS.ink, fontFamily: FONT_FAMILIES.semiBold },
});

export default memo(Plate);
