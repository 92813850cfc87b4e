import FailureMessage from '../../components/FailureMessage/FailureMessage';
import BackAction from '../../components/ScreenFrame/BackAction';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useImport, useImportFilePicker } from '../../hooks/useImport';
import ImportPreview from './ImportPreview';
import ImportQuestion from './ImportQuestion';

const FileImport = ({ file }) => {
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const pickImportFile = useImportFilePicker(collection?.id);
  const { state, error, answerQuestion, rereadFile, setPlan, commitImport } = useImport(file, collection);

  if (state?.mappings && !error)
    return <ImportPreview state={state} onPlanChange={setPlan} onReread={rereadFile} onImport={commitImport} />;
  return (
    <ScreenFrame title={t('import.title')} leading={<BackAction variant="close" />}>
      {error && (
        <FailureMessage
          error={error}
          title={t('import.failed')}
          retryLabel={t('import.chooseAnother')}
          onRetry={pickImportFile}
        />
      )}
      {!error && state?.question && <ImportQuestion question={state.question} onAnswer={answerQuestion} />}
    </ScreenFrame>
  );
};

const ImportScreen = ({ route }) => <FileImport key={route.params.file.uri} file={route.params.file} />;

export default ImportScreen;
