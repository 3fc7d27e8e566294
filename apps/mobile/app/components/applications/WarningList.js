import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import IconLine from '../cards/IconLine';

const WarningList = ({ title, warnings, note }) =>
  warnings.length > 0 && (
    <Card tone="warning" gap="xxs">
      <AppText variant="strong" color="warning">
        {title}
      </AppText>
      {warnings.map(({ code }) => (
        <IconLine
          key={code}
          icon="warning"
          iconColor="warning"
          text={getText(`warnings.${code}`)}
        />
      ))}
      {note && (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      )}
    </Card>
  );

export default WarningList;
