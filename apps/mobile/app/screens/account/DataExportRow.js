import MenuRow from '../../components/cards/MenuRow';
import { getText } from '../../content';
import { useFileExport } from '../../hooks/useFileExport';

const DataExportRow = () => {
  const { isExporting, exportUserData } = useFileExport();
  return (
    <MenuRow
      icon="download"
      title={getText('privacy.download')}
      caption={getText('privacy.downloadCaption')}
      isBusy={isExporting}
      onPress={exportUserData}
    />
  );
};

export default DataExportRow;
