import { useNavigation } from '@react-navigation/native';
import OverflowMenu from '../../components/OverflowMenu/OverflowMenu';
import { ROUTES } from '../../constants/routes';
import { useLocalization } from '../../context/PreferencesContext';
import { useDeleteCollection } from '../../hooks/useCollections';
import { useImportFilePicker } from '../../hooks/useImport';

const CollectionMenu = ({ collection, onSelectItems }) => {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const deleteCollection = useDeleteCollection(collection);
  const pickImportFile = useImportFilePicker(collection.id);
  const openRoute = (name) => navigation.navigate(name, { collectionId: collection.id });

  return (
    <OverflowMenu
      entries={[
        {
          label: t('collectionEditor.editTitle'),
          icon: 'construct-outline',
          onPress: () => openRoute(ROUTES.COLLECTION_EDITOR),
        },
        { label: t('statistics.title'), icon: 'stats-chart-outline', onPress: () => openRoute(ROUTES.STATISTICS) },
        collection.itemCount > 0 && {
          label: t('bulk.selectItems'),
          icon: 'checkmark-circle-outline',
          onPress: onSelectItems,
        },
        { label: t('pdf.title'), icon: 'document-text-outline', onPress: () => openRoute(ROUTES.PDF_EXPORT) },
        { label: t('export.title'), icon: 'share-outline', onPress: () => openRoute(ROUTES.SPREADSHEET_EXPORT) },
        { label: t('import.title'), icon: 'download-outline', onPress: pickImportFile },
        { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: deleteCollection },
      ]}
    />
  );
};

export default CollectionMenu;
