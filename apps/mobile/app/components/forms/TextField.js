import { useId, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { COLORS, SIZES, SPACING, TYPOGRAPHY } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import FieldFrame, { getFieldBoxStyle } from './FieldFrame';

const TextField = ({
  label,
  value,
  error,
  warning,
  hint,
  needsCheck,
  suffix,
  direction = 'rtl',
  onChange,
  onBlur,
  onConfirm,
  style,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const frameProps = { label, messageId, error, warning, hint, needsCheck, onConfirm, style };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame {...frameProps}>
      <View style={getFieldBoxStyle({ error, needsCheck, isFocused })}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={messageId}
          accessibilityHint={error}
          value={value}
          autoCorrect={Boolean(inputProps.multiline)}
          placeholderTextColor={COLORS.muted}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            inputStyles.input,
            { writingDirection: direction },
            inputProps.multiline && inputStyles.multiline,
          ]}
          {...inputProps}
        />
        {suffix && (
          <AppText variant="caption" color="muted">
            {suffix}
          </AppText>
        )}
        {error && <Icon name="error" color="danger" />}
        {!error && needsCheck && <Icon name="warning" color="warning" />}
      </View>
    </FieldFrame>
  );
};

export const inputStyles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: COLORS.ink,
    fontFamily: TYPOGRAPHY.value.fontFamily,
    fontSize: TYPOGRAPHY.value.fontSize,
    // Without it the dots under ي are clipped. iOS does not clip, and misplaces a line that has one.
    lineHeight: Platform.select({ ios: undefined, default: TYPOGRAPHY.value.lineHeight }),
    // Unlike Text, TextInput does not mirror textAlign on any platform.
    textAlign: 'right',
    // The surrounding box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 132,
    paddingVertical: SPACING.xs,
    lineHeight: TYPOGRAPHY.value.lineHeight,
    verticalAlign: 'top',
  },
});

export default TextField;
