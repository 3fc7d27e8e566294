import { useState } from 'react';
import { downloadDataExport } from '../services/accountService';
import { exportFile } from '../services/localFiles';
import { downloadPolicySummary } from '../services/policyService';
import { serializeError } from '../services/serviceError';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useFileExport() {
  const { http } = useServices();
  const { showErrorToast } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportDownload(download, fileName, mimeType) {
    setIsExporting(true);
    try {
      await exportFile({ bytes: await download, fileName, mimeType });
    } catch (error) {
      showErrorToast(serializeError(error));
    }
    setIsExporting(false);
  }

  return {
    isExporting,
    exportUserData: () =>
      exportDownload(downloadDataExport(http), 'mizalla-data.zip', 'application/zip'),
    exportPolicySummary: ({ id, policyNumber }) =>
      exportDownload(
        downloadPolicySummary(http, id),
        `mizalla-${policyNumber.replace(/\W/g, '-')}.pdf`,
        'application/pdf',
      ),
  };
}
