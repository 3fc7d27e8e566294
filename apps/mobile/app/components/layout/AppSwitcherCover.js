import { useEffect, useState } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { COLORS } from '../../design-system/tokens';
import Logo from '../artwork/Logo';
import Column from '../base/Column/Column';

/** Hides documents from the snapshot that iOS writes to disk for the app switcher. */
const AppSwitcherCover = () => {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (isActive) return null;
  return (
    <Column isCentered style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo />
    </Column>
  );
};

const styles = StyleSheet.create({
  cover: { backgroundColor: COLORS.paper },
});

export default AppSwitcherCover;
