import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { useEffect } from 'react';
import FadeIn from '../components/layout/FadeIn';
import Screen from '../components/layout/Screen';
import WizardHeader from '../components/wizard/WizardHeader';
import { useDraft } from '../hooks/wizard/useDraft';
import { useWizardDraft } from '../hooks/wizard/useWizardDraft';
import DocumentsStep from '../screens/wizard/DocumentsStep';
import ReviewStep from '../screens/wizard/ReviewStep';
import SendStep from '../screens/wizard/SendStep';
import TypeStep from '../screens/wizard/TypeStep';
import VehicleStep from '../screens/wizard/VehicleStep';
import { findDocumentsBlocker } from '../utils/draftBlockers';
import { WIZARD_STEPS } from './routes';

const STEP_COMPONENTS = {
  vehicle: VehicleStep,
  type: TypeStep,
  documents: DocumentsStep,
  review: ReviewStep,
  send: SendStep,
};

// With the 'order' back behaviour, Android's and the browser's back buttons go to the previous step.
const StepNavigator = ({ onStepChange, ...navigatorProps }) => {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    ...navigatorProps,
    backBehavior: 'order',
  });
  const { key, name: step } = state.routes[state.index];

  useEffect(() => {
    onStepChange(step);
  }, [onStepChange, step]);

  const incompleteStep = findDocumentsBlocker(useDraft())?.step;
  const header = (
    <WizardHeader
      steps={WIZARD_STEPS}
      stepIndex={state.index}
      incompleteStep={incompleteStep}
      onBack={navigation.goBack}
      onClose={() => navigation.getParent().goBack()}
    />
  );
  return (
    <NavigationContent>
      <Screen header={header}>
        <FadeIn key={key}>{descriptors[key].render()}</FadeIn>
      </Screen>
    </NavigationContent>
  );
};

const Steps = createNavigatorFactory(StepNavigator)();

/** Hands the draft to the current step. Every step after the first needs its vehicle. */
const StepScene = ({ route, navigation }) => {
  const wizard = useDraft();
  // A browser's history can open a later step of a draft that no longer exists.
  const isStepUnreachable = wizard.draft?.vehicleId === null && route.name !== 'vehicle';
  useEffect(() => {
    if (isStepUnreachable) navigation.navigate('vehicle');
  }, [isStepUnreachable, navigation]);

  if (!wizard.draft) return null;
  const Step = wizard.vehicle ? STEP_COMPONENTS[route.name] : VehicleStep;
  return <Step wizard={wizard} navigation={navigation} />;
};

const WizardNavigator = () => {
  const { savedStep, saveStep } = useWizardDraft();
  return (
    <Steps.Navigator initialRouteName={savedStep} onStepChange={saveStep}>
      {WIZARD_STEPS.map((step) => (
        <Steps.Screen key={step} name={step} component={StepScene} />
      ))}
    </Steps.Navigator>
  );
};

export default WizardNavigator;
