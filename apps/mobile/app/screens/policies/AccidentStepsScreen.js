import { formatNumber, isolateLeftToRight, localizeDigits } from '@mizalla/rules/formatting';
import { StyleSheet } from 'react-native';
import AppText from '../../components/base/AppText/AppText';
import Button from '../../components/base/Button/Button';
import Card from '../../components/base/Card/Card';
import Column from '../../components/base/Column/Column';
import Row from '../../components/base/Row/Row';
import TitleBlock from '../../components/base/TitleBlock/TitleBlock';
import FactRow from '../../components/cards/FactRow';
import ButtonRow from '../../components/layout/ButtonRow';
import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';
import { RADII, TONES } from '../../design-system/tokens';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { ROUTES } from '../../navigation/routes';
import { withPolicy } from './withPolicy';

const STEPS = [
  {
    key: 'injuries',
    contacts: [
      { name: 'emergency', phone: '911' },
      { name: 'ambulance', phone: '997' },
    ],
  },
  {
    key: 'report',
    contacts: [
      { name: 'najm', phone: '199033' },
      { name: 'trafficPolice', phone: '993' },
    ],
  },
  { key: 'photograph' },
  { key: 'assess' },
];

const AccidentStepsScreen = ({ policy, navigation }) => {
  const { copyText, dialNumber } = useDeviceActions();
  const steps = [
    ...STEPS,
    { key: 'claim', contacts: [{ name: 'insurer', phone: policy.insurer.supportPhone }] },
  ];
  return (
    <Screen
      header={
        <StackHeader
          title={getText('accident.title')}
          onBack={() => navigation.popTo(ROUTES.policyDetail, { policyId: policy.id })}
        />
      }
      footer={
        <Footer>
          <FactRow
            label={getText('fields.policyNumber')}
            value={policy.policyNumber}
            onCopy={() => copyText(policy.policyNumber)}
          />
        </Footer>
      }
    >
      <ScrollBody>
        {steps.map(({ key, contacts }, index) => (
          <Card key={key}>
            <Row align="flex-start">
              <Column isCentered style={styles.number}>
                <AppText variant="strong" color="link" allowFontScaling={false}>
                  {formatNumber(index + 1)}
                </AppText>
              </Column>
              <TitleBlock
                title={getText(`accident.steps.${key}.title`)}
                caption={getText(`accident.steps.${key}.text`, { insurer: policy.insurer.name })}
              />
            </Row>
            {contacts && (
              <ButtonRow>
                {contacts.map(({ name, phone }) => (
                  <Button
                    key={name}
                    isSmall
                    variant={name === 'emergency' ? 'primary' : 'secondary'}
                    icon="phone"
                    label={`${getText(`accident.contacts.${name}`)} ${isolateLeftToRight(localizeDigits(phone))}`}
                    onPress={() => dialNumber(phone)}
                  />
                ))}
              </ButtonRow>
            )}
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  number: { width: 32, height: 32, borderRadius: RADII.pill, backgroundColor: TONES.info.tint },
});

export default withPolicy(AccidentStepsScreen);
