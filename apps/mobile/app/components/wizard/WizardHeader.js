import { formatNumber } from '@mizalla/rules/formatting';
import { StyleSheet, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';
import { getText } from '../../content';
import { COLORS, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import IconButton from '../base/IconButton/IconButton';
import StackHeader from '../layout/StackHeader';
import { useIsHeightCompact } from '../layout/useIsHeightCompact';

const INDICATOR_STYLES = {
  stepIndicatorSize: 24,
  currentStepIndicatorSize: 26,
  separatorStrokeWidth: 3,
  stepStrokeWidth: 1,
  currentStepStrokeWidth: 2,
  stepStrokeCurrentColor: COLORS.brand,
  stepStrokeFinishedColor: COLORS.brand,
  stepStrokeUnFinishedColor: COLORS.line,
  separatorFinishedColor: COLORS.brand,
  separatorUnFinishedColor: COLORS.line,
  stepIndicatorCurrentColor: COLORS.paper,
  stepIndicatorFinishedColor: COLORS.brand,
  stepIndicatorUnFinishedColor: COLORS.tonal,
};

const StepText = ({ stepStatus, children }) => (
  <AppText
    variant="small"
    color={stepStatus === 'current' ? 'link' : 'muted'}
    align="center"
    allowFontScaling={false}
  >
    {children}
  </AppText>
);

const StepCircle = ({ position, stepStatus, isIncomplete }) =>
  stepStatus === 'finished' ? (
    <Icon name={isIncomplete ? 'edit' : 'check'} color="paper" size={14} strokeWidth={3} />
  ) : (
    <StepText stepStatus={stepStatus}>{formatNumber(position + 1)}</StepText>
  );

const renderLabel = ({ label, stepStatus }) => <StepText stepStatus={stepStatus}>{label}</StepText>;

const WizardHeader = ({ steps, stepIndex, incompleteStep, onBack, onClose }) => {
  const isHeightCompact = useIsHeightCompact();
  const labels = steps.map((step) => getText(`wizard.steps.${step}`));
  return (
    <>
      <StackHeader
        title={getText('wizard.title')}
        onBack={onBack}
        action={<IconButton icon="close" label={getText('wizard.close')} onPress={onClose} />}
      />
      <View
        accessible
        role="img"
        aria-label={getText('wizard.progress', {
          position: stepIndex + 1,
          total: steps.length,
          step: labels[stepIndex],
        })}
        style={[styles.indicator, isHeightCompact && styles.hidden]}
      >
        <StepIndicator
          stepCount={steps.length}
          currentPosition={stepIndex}
          labels={labels}
          customStyles={INDICATOR_STYLES}
          renderStepIndicator={(step) => (
            <StepCircle {...step} isIncomplete={steps[step.position] === incompleteStep} />
          )}
          renderLabel={renderLabel}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  indicator: { paddingBottom: SPACING.xxs, pointerEvents: 'none' },
});

export default WizardHeader;
