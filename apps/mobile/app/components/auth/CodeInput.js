import { SIGN_IN_CODE_LENGTH } from '@mizalla/rules/constants';
import { cleanIdentifier } from '@mizalla/rules/text';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { getText } from '../../content';
import { COLORS, FONT_FAMILIES, RADII, SPACING } from '../../design-system/tokens';

// The library drops Arabic-Indic digits before any callback, and cannot spread a pasted code.
class NormalizingOtpInput extends OtpTextInput {
  constructor(props) {
    super(props);
    const changeCell = this.onTextChange;
    const handleKeyPress = this.onKeyPress;

    this.onTextChange = (text, index) => {
      const digits = cleanIdentifier(text);
      if (/\D/.test(digits)) return;
      // Text entered in a filled cell arrives together with that cell's previous digit.
      const hasPreviousDigit = digits.length === 2 || digits.length > SIGN_IN_CODE_LENGTH;
      const newDigits = hasPreviousDigit
        ? digits.replace(this.state.otpText[index] ?? '', '')
        : digits;
      if (newDigits.length > 1) this.setValue(newDigits);
      else changeCell(newDigits, index);
    };

    // The library's handler skips filled cells, and throws on Backspace after an untouched one.
    this.onKeyPress = (event, index) => {
      if (event.nativeEvent.key === 'Backspace' && this.state.otpText[index - 1])
        handleKeyPress(event, index);
    };
  }
}

const CodeInput = ({ hasError, onChange }) => (
  <NormalizingOtpInput
    autoFocus
    selectTextOnFocus
    aria-label={getText('fields.code')}
    autoComplete="one-time-code"
    keyboardType="number-pad"
    inputCount={SIGN_IN_CODE_LENGTH}
    maxLength={undefined}
    tintColor={COLORS.ink}
    offTintColor={hasError ? COLORS.danger : COLORS.controlEdge}
    handleTextChange={onChange}
    containerStyle={styles.cells}
    textInputStyle={styles.cell}
  />
);

const styles = StyleSheet.create({
  // The code fills from the left, against the layout direction.
  cells: { flexDirection: 'row-reverse', columnGap: SPACING.xxs },
  cell: {
    flex: 1,
    minWidth: 0,
    maxWidth: 52,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: RADII.field,
    backgroundColor: COLORS.paper,
    color: COLORS.ink,
    fontFamily: FONT_FAMILIES.semiBold,
    fontWeight: 'normal',
  },
});

export default CodeInput;
