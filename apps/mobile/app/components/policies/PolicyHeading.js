import { getText } from '../../content';
import Row from '../base/Row/Row';
import Tag from '../base/Tag/Tag';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import InsurerLogo from './InsurerLogo';

const PolicyHeading = ({ policy, term }) => (
  <Row isWrapping gap="xs">
    <InsurerLogo insurer={policy.insurer} />
    <TitleBlock
      title={policy.insurer.name}
      caption={getText(`insuranceTypes.${policy.type}`)}
      minWidth={90}
    />
    {term && <Tag {...term.tag} />}
  </Row>
);

export default PolicyHeading;
