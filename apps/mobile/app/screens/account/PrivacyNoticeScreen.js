import AppText from '../../components/base/AppText/AppText';
import Card from '../../components/base/Card/Card';
import IconWell from '../../components/base/IconWell/IconWell';
import Row from '../../components/base/Row/Row';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';

const TOPIC_ICONS = {
  kept: 'idCard',
  purpose: 'application',
  readers: 'view',
  reading: 'scan',
  protection: 'lock',
  rights: 'download',
};

const PrivacyNoticeScreen = ({ navigation }) => (
  <Screen
    header={<StackHeader title={getText('privacy.noticeTitle')} onBack={navigation.goBack} />}
  >
    <ScrollBody>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic} gap="xs">
          <Row>
            <IconWell icon={icon} />
            <AppText role="heading" aria-level={2} variant="strong">
              {getText(`privacy.notice.${topic}.title`)}
            </AppText>
          </Row>
          <AppText color="muted">{getText(`privacy.notice.${topic}.text`)}</AppText>
        </Card>
      ))}
    </ScrollBody>
  </Screen>
);

export default PrivacyNoticeScreen;
