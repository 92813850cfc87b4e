import AppIcon from '../../components/AppIcon/AppIcon';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import IconBadge from '../../components/IconBadge/IconBadge';
import Notice from '../../components/Notice/Notice';
import Panel from '../../components/Panel/Panel';
import Row from '../../components/Row/Row';
import TitledText from '../../components/TitledText/TitledText';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { describeContents } from '../../services/backup/backupDescription';
import { toLocalIsoDate } from '../../utils/dateText';

const MODE_ICONS = { merge: 'git-merge-outline', replace: 'swap-horizontal-outline' };

const RestoreSheet = ({ staged, onRestore, onClose }) => {
  const palette = usePalette();
  const { t, formatDate } = useLocalization();
  const handleRestore = useExclusiveHandler(onRestore);
  const { collections, itemCount, photoCount, missingPhotoCount, exportedAt } = staged;

  return (
    <BottomSheet title={t('restore.title')} onClose={onClose}>
      <Row>
        <TitledText
          title={describeContents({ collectionCount: collections.length, itemCount, photoCount }, t)}
          caption={exportedAt && t('restore.madeOn', { date: formatDate(toLocalIsoDate(new Date(exportedAt))) })}
        />
      </Row>
      {missingPhotoCount > 0 && (
        <Notice color="warning">{t('restore.missingPhotos', { count: missingPhotoCount })}</Notice>
      )}
      {Object.entries(MODE_ICONS).map(([mode, icon]) => (
        <Panel
          key={mode}
          variant="row"
          onPress={() => handleRestore(mode)}
          style={{ backgroundColor: palette.background }}
        >
          <IconBadge icon={icon} />
          <TitledText title={t(`restore.modes.${mode}`)} caption={t(`restore.modeHints.${mode}`)} />
          <AppIcon name="chevron-forward" />
        </Panel>
      ))}
    </BottomSheet>
  );
};

export default RestoreSheet;
