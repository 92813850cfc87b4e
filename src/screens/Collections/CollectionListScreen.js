import { useState } from 'react';
import ActionButton from '../../components/ActionButton/ActionButton';
import IconAction from '../../components/IconAction/IconAction';
import OverflowMenu from '../../components/OverflowMenu/OverflowMenu';
import QueryResult from '../../components/QueryResult/QueryResult';
import ReorderableList from '../../components/ReorderableList/ReorderableList';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import SearchBox from '../../components/SearchBox/SearchBox';
import StatusMessage from '../../components/StatusMessage/StatusMessage';
import { ROUTES } from '../../constants/routes';
import { useLocalization } from '../../context/PreferencesContext';
import { useCollections, useReorderCollections } from '../../hooks/useCollections';
import { useDraftOffer } from '../../hooks/useDraftOffer';
import { useImportFilePicker } from '../../hooks/useImport';
import { useViewStore } from '../../store/viewStore';
import BackupReminder from './BackupReminder';
import CollectionCard from './CollectionCard';
import GlobalSearchResults from './GlobalSearchResults';

const CollectionListScreen = ({ navigation }) => {
  const { t } = useLocalization();
  const query = useCollections();
  const reorderCollections = useReorderCollections();
  const pickImportFile = useImportFilePicker();
  const updateView = useViewStore((state) => state.updateView);
  const [search, setSearch] = useState('');
  useDraftOffer();

  const handleCreate = () => {
    setSearch('');
    navigation.navigate(ROUTES.COLLECTION_EDITOR);
  };
  const handleOpenBackup = () => navigation.navigate(ROUTES.BACKUP);

  // A filter left from an earlier visit would hide items without the user expecting it.
  const handleOpen = (collectionId, { itemId, criteria } = {}) => {
    updateView(collectionId, criteria ?? { search: search.trim(), filters: [] });
    navigation.navigate(itemId ? ROUTES.ITEM_DETAIL : ROUTES.ITEM_LIST, { collectionId, itemId });
  };

  const actions = (
    <>
      <IconAction icon="add" label={t('collectionEditor.newTitle')} color="onHeader" size={28} onPress={handleCreate} />
      <OverflowMenu
        entries={[
          { label: t('backup.title'), icon: 'shield-checkmark-outline', onPress: handleOpenBackup },
          { label: t('import.title'), icon: 'download-outline', onPress: pickImportFile },
          {
            label: t('settings.title'),
            icon: 'settings-outline',
            onPress: () => navigation.navigate(ROUTES.PREFERENCES),
          },
        ]}
      />
    </>
  );

  const renderCollections = (collections) => {
    if (!collections.length) {
      return (
        <StatusMessage icon="albums-outline" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
          <ActionButton icon="add" label={t('home.create')} onPress={handleCreate} />
          <ActionButton variant="text" label={t('import.title')} onPress={pickImportFile} />
          <ActionButton variant="text" label={t('home.restore')} onPress={handleOpenBackup} />
        </StatusMessage>
      );
    }
    return (
      <>
        <SearchBox placeholder={t('home.search')} value={search} onChange={setSearch} />
        {search.trim() ? (
          <GlobalSearchResults
            collections={collections}
            search={search}
            onOpen={handleOpen}
            onClear={() => setSearch('')}
          />
        ) : (
          <ReorderableList
            data={collections}
            header={<BackupReminder onBackUp={handleOpenBackup} />}
            onReorder={reorderCollections}
            renderRow={(collection, { startDrag, moveActionProps }) => (
              <CollectionCard
                collection={collection}
                onPress={() => handleOpen(collection.id)}
                onLongPress={startDrag}
                {...moveActionProps}
              />
            )}
          />
        )}
      </>
    );
  };

  return (
    <ScreenFrame title={t('home.title')} leading={null} actions={actions}>
      <QueryResult query={query}>{renderCollections}</QueryResult>
    </ScreenFrame>
  );
};

export default CollectionListScreen;
