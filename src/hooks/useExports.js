import { MAX_PDF_ITEM_COUNT, PDF_WARNING_ITEM_COUNT } from '../constants/limits';
import { useLocalization } from '../context/PreferencesContext';
import { useDevice, useServices } from '../context/ServicesContext';
import { useFeedback } from './useFeedback';
import { useMatchCount } from './useSearchQueries';
import { useView } from './useView';

/** Creates a PDF or a spreadsheet of the collection's current view, and opens the share sheet. */
export const useExports = (collection) => {
  const { pdf, spreadsheetExport } = useServices();
  const { sharing } = useDevice();
  const { t } = useLocalization();
  const { askConfirmation, showMessage, runAction, runJob } = useFeedback();
  const { view } = useView(collection);
  const countQuery = useMatchCount(collection, view);

  const sharePdf = async (options) => {
    const count = countQuery.data;
    const isSlow = count > PDF_WARNING_ITEM_COUNT && count <= MAX_PDF_ITEM_COUNT;
    const warning = {
      title: t('pdf.slowTitle'),
      message: t('pdf.slowMessage', { itemCount: count }),
      confirmLabel: t('common.continue'),
      variant: 'filled',
    };
    if (isSlow && !(await askConfirmation(warning))) return;

    const file = await runJob(t('jobs.creatingPdf'), (job) => pdf.createPdf(collection, view, options, job));
    if (file.missingPhotoCount)
      await showMessage({ title: t('pdf.title'), message: t('pdf.missingPhotos', { count: file.missingPhotoCount }) });
    await sharing.shareFile(file);
  };

  const shareSpreadsheet = async (format) =>
    sharing.shareFile(
      await runJob(t('jobs.exporting'), (job) => spreadsheetExport.exportView(collection, view, format, job)),
    );

  return {
    view,
    countQuery,
    sharePdf: (options) => runAction(t('pdf.failed'), () => sharePdf(options)),
    shareSpreadsheet: (format) => runAction(t('export.failed'), () => shareSpreadsheet(format)),
  };
};
