import { StyleSheet } from 'react-native';
import { SPACING, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import IconWell from '../base/IconWell/IconWell';

const EmptyState = ({ icon, tone = 'info', title, message, actionLabel, onAction, children }) => (
  <Column gap="sm" isCentered style={styles.container}>
    <IconWell
      icon={icon}
      size={120}
      color={TONES[tone].color}
      backgroundColor={TONES[tone].tint}
      strokeWidth={1.25}
    />
    <AppText role="heading" aria-level={2} variant="heading" align="center">
      {title}
    </AppText>
    <AppText color="muted" align="center" style={styles.message}>
      {message}
    </AppText>
    {children}
    {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
  </Column>
);

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  message: { maxWidth: 250 },
  action: { minWidth: 200, marginTop: SPACING.xs },
});

export default EmptyState;
