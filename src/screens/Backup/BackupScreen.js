import ActionButton from '../../components/ActionButton/ActionButton';
import SheetPortal from '../../components/BottomSheet/SheetPortal';
import ButtonRow from '../../components/ButtonRow/ButtonRow';
import Notice from '../../components/Notice/Notice';
import Panel from '../../components/Panel/Panel';
import Row from '../../components/Row/Row';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import TitledText from '../../components/TitledText/TitledText';
import { useLocalization } from '../../context/PreferencesContext';
import { useBackup } from '../../hooks/useBackup';
import { useRestore } from '../../hooks/useRestore';
import { formatByteCount } from '../../locales/formats';
import { describeContents } from '../../services/backup/backupDescription';
import BackupStatusCard from './BackupStatusCard';
import RestoreSheet from './RestoreSheet';

const BackupScreen = () => {
  const localization = useLocalization();
  const { t } = localization;
  const { estimateQuery, shareBackup, saveToDirectory } = useBackup();
  const { staged, chooseFile, startRestore, cancelRestore } = useRestore(shareBackup);
  const estimate = estimateQuery.data;
  const isEmpty = estimate?.collectionCount === 0;

  const describeEstimate = () => {
    if (!estimate) return estimateQuery.error ? t('backup.sizeUnknown') : t('backup.measuring');
    if (isEmpty) return t('backup.nothingYet');
    return t('backup.estimate', {
      contents: describeContents(estimate, t),
      size: formatByteCount(estimate.byteCount, localization),
    });
  };

  return (
    <ScreenFrame title={t('backup.title')}>
      <ScrollContent>
        <BackupStatusCard />
        <Panel>
          <Row>
            <TitledText title={t('backup.backUp')} caption={describeEstimate()} />
          </Row>
          {estimate?.missingPhotoCount > 0 && (
            <Notice color="warning">{t('backup.missingPhotos', { count: estimate.missingPhotoCount })}</Notice>
          )}
          <ButtonRow
            buttons={[
              {
                variant: 'outlined',
                icon: 'folder-outline',
                label: t('backup.saveToFolder'),
                disabled: isEmpty,
                onPress: saveToDirectory,
              },
              { icon: 'share-outline', label: t('backup.backUp'), disabled: isEmpty, onPress: shareBackup },
            ]}
          />
        </Panel>
        <Panel>
          <Row>
            <TitledText title={t('restore.title')} caption={t('restore.hint')} />
          </Row>
          <ActionButton
            variant="outlined"
            icon="document-outline"
            label={t('restore.chooseFile')}
            onPress={chooseFile}
          />
        </Panel>
        <Notice icon="lock-closed-outline">{t('backup.notInCloud')}</Notice>
      </ScrollContent>
      {staged && (
        <SheetPortal>
          <RestoreSheet staged={staged} onRestore={startRestore} onClose={cancelRestore} />
        </SheetPortal>
      )}
    </ScreenFrame>
  );
};

export default BackupScreen;
