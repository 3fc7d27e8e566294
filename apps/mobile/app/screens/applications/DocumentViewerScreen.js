import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DocumentPages from '../../components/documents/DocumentPages';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import { getText } from '../../content';

const DocumentViewerScreen = ({ navigation, route }) => {
  const { mediaId, kind = 'registration', pageCount = 1 } = route.params;
  const insets = useSafeAreaInsets();
  return (
    <Screen
      isFullWidth
      header={<StackHeader title={getText(`documents.kinds.${kind}`)} onBack={navigation.goBack} />}
    >
      <DocumentPages
        media={{ id: mediaId, kind, pageCount: Number(pageCount) }}
        style={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
};

export default DocumentViewerScreen;
