import { formatPlateLetter, formatPlateLetters } from '@mizalla/rules/formatting';
import { cleanPlateLetters, LATIN_BY_PLATE_LETTER, PLATE_LETTERS } from '@mizalla/rules/plate';
import { cleanIdentifier } from '@mizalla/rules/text';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import Icon from '../base/Icon/Icon';
import Plate from '../base/Plate/Plate';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';
import FormField from '../forms/FormField';

const LETTER_COUNT = 3;
const MAX_DIGIT_COUNT = 4;

const LetterPad = ({ letters, onChange }) => (
  <View role="group" aria-label={getText('vehicles.letterPad')} style={styles.pad}>
    {PLATE_LETTERS.map((letter) => (
      // A fourth letter starts the plate again.
      <Touchable
        key={letter}
        aria-label={getText('vehicles.letterKey', { letter })}
        onPress={() => onChange(letters.length < LETTER_COUNT ? letters + letter : letter)}
        style={styles.key}
      >
        <AppText variant="strong" align="center">
          {formatPlateLetter(letter)}
        </AppText>
        <AppText variant="small" color="muted" align="center">
          {LATIN_BY_PLATE_LETTER[letter]}
        </AppText>
      </Touchable>
    ))}
    <Touchable
      aria-label={getText('vehicles.deleteLetter')}
      onPress={() => onChange(letters.slice(0, -1))}
      style={[styles.key, styles.deleteKey]}
    >
      <Icon name="backspace" />
    </Touchable>
  </View>
);

const PlateEditor = ({ control, values, getCheckProps, onChangeLetters }) => {
  const plateLetters = cleanPlateLetters(values.plateLetters).slice(0, LETTER_COUNT);
  const plateNumber = cleanIdentifier(values.plateNumber).slice(0, MAX_DIGIT_COUNT);
  return (
    <Column gap="sm">
      <Column isCentered>
        <Plate size="display" vehicle={{ plateLetters, plateNumber }} />
      </Column>
      <Row align="flex-start">
        {['plateLetters', 'plateNumber'].map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            style={styles.field}
            {...getCheckProps(name)}
          />
        ))}
      </Row>
      <LetterPad
        letters={plateLetters}
        onChange={(letters) => onChangeLetters(formatPlateLetters(letters))}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  key: {
    flexBasis: '15%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.xxs,
    borderWidth: 1,
    borderColor: COLORS.line,
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.paper,
  },
  deleteKey: { backgroundColor: COLORS.tonal },
});

export default PlateEditor;
