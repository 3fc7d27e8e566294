import { View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import CodeInput from '../../components/auth/CodeInput';
import AppText from '../../components/base/AppText/AppText';
import Button from '../../components/base/Button/Button';
import Column from '../../components/base/Column/Column';
import Row from '../../components/base/Row/Row';
import Banner from '../../components/feedback/Banner';
import FieldMessage from '../../components/forms/FieldMessage';
import { getFieldPreset } from '../../components/forms/fieldPresets';
import TextField from '../../components/forms/TextField';
import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';
import { useSignIn } from '../../hooks/session/useSignIn';

const EmailStep = ({ signIn, isRegistering }) => (
  <>
    <View>
      <AppText role="heading" variant="title">
        {getText(isRegistering ? 'signIn.registerTitle' : 'signIn.title')}
      </AppText>
      <AppText color="muted">{getText('signIn.emailPrompt')}</AppText>
    </View>
    {signIn.isSessionExpired && (
      <Banner tone="warning" icon="clock" text={getText('signIn.sessionExpired')} />
    )}
    <TextField
      {...getFieldPreset('email')}
      autoFocus
      enterKeyHint="send"
      value={signIn.email}
      error={signIn.errors.email}
      onChange={signIn.changeEmail}
      onSubmitEditing={signIn.sendCode}
    />
  </>
);

const CodeStep = ({ signIn }) => (
  <>
    <View>
      <AppText role="heading" variant="title">
        {getText('signIn.codeTitle')}
      </AppText>
      <AppText color="muted">{getText('signIn.codePrompt')}</AppText>
      <Row isSpread>
        <AppText variant="value" direction="ltr">
          {signIn.recipient}
        </AppText>
        <Button
          isSmall
          variant="text"
          label={getText('signIn.changeEmail')}
          onPress={signIn.showEmailStep}
        />
      </Row>
    </View>
    <Column gap="xxs">
      <CodeInput
        key={signIn.codeInputKey}
        hasError={Boolean(signIn.errors.code)}
        onChange={signIn.changeCode}
      />
      <FieldMessage
        error={signIn.errors.code ?? signIn.errors.email}
        hint={getText('signIn.codeHint')}
      />
    </Column>
    <Button
      isSmall
      variant="text"
      label={
        signIn.secondsLeft > 0
          ? getText('signIn.resendAfter', {
              duration: getText('time.seconds', { count: signIn.secondsLeft }),
            })
          : getText('signIn.resend')
      }
      isDisabled={signIn.secondsLeft > 0 || signIn.isBusy}
      onPress={signIn.sendCode}
    />
  </>
);

const SignInScreen = ({ navigation, route }) => {
  const signIn = useSignIn();
  const isRegistering = route.params?.intent === 'register';
  const isCodeStep = Boolean(signIn.recipient);
  return (
    <Screen
      background="paper"
      header={
        <StackHeader
          title={getText(isRegistering ? 'welcome.createAccount' : 'welcome.signIn')}
          onBack={isCodeStep ? signIn.showEmailStep : navigation.goBack}
        />
      }
      footer={
        <Footer error={signIn.errors.request}>
          <Button
            label={getText(isCodeStep ? 'signIn.verify' : 'signIn.sendCode')}
            isBusy={signIn.isBusy}
            onPress={isCodeStep ? signIn.verifyCode : signIn.sendCode}
          />
        </Footer>
      }
    >
      <ScrollBody gap="md">
        <Logo />
        {isCodeStep ? (
          <CodeStep signIn={signIn} />
        ) : (
          <EmailStep signIn={signIn} isRegistering={isRegistering} />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default SignInScreen;
