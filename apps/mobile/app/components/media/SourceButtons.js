import { StyleSheet } from 'react-native';
import { getErrorText, getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Button from '../base/Button/Button';
import Column from '../base/Column/Column';
import Banner from '../feedback/Banner';
import ButtonRow from '../layout/ButtonRow';

/** Camera, gallery and file buttons for a useUploads result. `subject` names what is being added. */
const SourceButtons = ({ sources = ['camera', 'gallery', 'file'], subject, uploader }) => {
  const { pickerError, isDisabled, pickFile, openSettings } = uploader;
  return (
    <Column gap="xs">
      {pickerError && (
        <Banner
          tone="warning"
          text={getErrorText(pickerError)}
          actionLabel={getText('common.openSettings')}
          onPress={pickerError.code === 'camera_denied' ? openSettings : undefined}
        />
      )}
      <ButtonRow>
        {sources.map((source) => {
          const label = getText(`uploads.sources.${source}`);
          return (
            <Button
              key={source}
              isSmall
              variant="secondary"
              icon={source}
              label={label}
              aria-label={`${label}، ${subject}`}
              isDisabled={isDisabled}
              onPress={() => pickFile(source)}
              style={styles.button}
            />
          );
        })}
      </ButtonRow>
      {isDisabled && (
        <AppText variant="caption" color="muted">
          {getText('uploads.offline')}
        </AppText>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.xxs },
});

export default SourceButtons;
