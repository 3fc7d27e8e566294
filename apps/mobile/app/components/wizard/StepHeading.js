import { localizeDigits } from '@mizalla/rules/formatting';
import { View } from 'react-native';
import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import Banner from '../feedback/Banner';

const StepHeading = ({ title, caption, rejectionReason }) => (
  <Column gap="xs">
    <View>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {caption && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </View>
    {rejectionReason && (
      <Banner
        tone="danger"
        icon="info"
        text={getText('wizard.previousRejection', { reason: localizeDigits(rejectionReason) })}
      />
    )}
  </Column>
);

export default StepHeading;
