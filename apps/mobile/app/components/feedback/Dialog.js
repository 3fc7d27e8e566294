import { ScrollView, StyleSheet } from 'react-native';
import { getText } from '../../content';
import { RADII, SPACING, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import IconWell from '../base/IconWell/IconWell';
import ModalFrame from '../base/ModalFrame/ModalFrame';
import ButtonRow from '../layout/ButtonRow';
import Banner from './Banner';

const Dialog = ({
  isVisible,
  icon,
  tone = 'danger',
  title,
  message,
  error,
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  isBusy = false,
  onConfirm,
  onClose,
  onCancel = onClose,
}) => (
  <ModalFrame isVisible={isVisible} label={title} onClose={onClose} style={styles.dialog}>
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <IconWell
        icon={icon}
        size={48}
        color={TONES[tone].color}
        backgroundColor={TONES[tone].tint}
      />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="muted">{message}</AppText>
      {error && <Banner tone="danger" text={error} />}
      <ButtonRow>
        <Button
          variant={tone === 'danger' ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} isDisabled={isBusy} onPress={onCancel} />
      </ButtonRow>
    </ScrollView>
  </ModalFrame>
);

const styles = StyleSheet.create({
  dialog: { maxWidth: 400, borderRadius: RADII.sheet },
  content: { padding: SPACING.lg, rowGap: SPACING.sm },
});

export default Dialog;
