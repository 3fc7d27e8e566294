import { getText } from '../../content';
import Button from '../base/Button/Button';
import Card from '../base/Card/Card';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import DocumentStrip from '../documents/DocumentStrip';

const ReuseOffer = ({ documents, onOpenDocument, onReuse }) => (
  <Card isSelected>
    <Row>
      <IconWell icon="checkAll" />
      <TitleBlock title={getText('wizard.reuseTitle')} caption={getText('wizard.reuseCaption')} />
    </Row>
    <DocumentStrip mediaFiles={documents.map(({ media }) => media)} onOpen={onOpenDocument} />
    <Button
      isSmall

      icon="check"
      label={getText('wizard.reuse')}
      onPress={onReuse}
    />
  </Card>
);

export default ReuseOffer;
