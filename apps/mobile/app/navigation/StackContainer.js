import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { ReducedMotionContext } from '../components/contexts';
import { getText } from '../content';
import { COLORS } from '../design-system/tokens';

const Stack = createStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.canvas } };
const DOCUMENT_TITLE = { formatter: () => getText('common.appName') };

/** A right-to-left navigation container around one stack. `screens` maps route names to components. */
const StackContainer = ({ screens, onReady, ...containerProps }) => {
  const isMotionReduced = useContext(ReducedMotionContext);
  const screenOptions = {
    headerShown: false,
    // Without it, a card grows with its content in the browser and pinned footers scroll away.
    cardStyle: { flex: 1 },
    ...(isMotionReduced && Platform.OS !== 'web' && { animation: 'fade' }),
  };

  const handleReady = () => {
    SplashScreen.hideAsync();
    onReady?.();
  };

  return (
    <NavigationContainer
      direction="rtl"
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleReady}
      {...containerProps}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default StackContainer;
