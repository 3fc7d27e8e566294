import { StyleSheet, View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import WelcomeArtwork from '../../components/artwork/WelcomeArtwork';
import AppText from '../../components/base/AppText/AppText';
import Button from '../../components/base/Button/Button';
import Column from '../../components/base/Column/Column';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import { ROUTES } from '../../navigation/routes';

const WelcomeScreen = ({ navigation }) => (
  <Screen background="paper">
    <ScrollBody contentStyle={styles.content}>
      <Column isCentered>
        <Logo />
      </Column>
      <View style={styles.artwork}>
        <View style={StyleSheet.absoluteFill}>
          <WelcomeArtwork />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.3} align="center">
          {getText('welcome.headline')}
        </AppText>
        <AppText color="muted" align="center">
          {getText('welcome.sentence')}
        </AppText>
      </View>
      <Button
        label={getText('welcome.createAccount')}
        onPress={() => navigation.navigate(ROUTES.signIn, { intent: 'register' })}
      />
      <View>
        <Button
          variant="secondary"
          label={getText('welcome.signIn')}
          onPress={() => navigation.navigate(ROUTES.signIn)}
        />
        <Button
          isSmall
          variant="text"
          label={getText('privacy.noticeTitle')}
          onPress={() => navigation.navigate(ROUTES.privacyNotice)}
          style={styles.privacyLink}
        />
      </View>
    </ScrollBody>
  </Screen>
);

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  artwork: { flexGrow: 1, minHeight: 96 },
  texts: { marginBottom: SPACING.sm },
  privacyLink: { marginBottom: -SPACING.md, marginTop: SPACING.xxs },
});

export default WelcomeScreen;
