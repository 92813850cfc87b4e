import { useCallback, useEffect } from 'react';
import ActionButton from '../../components/ActionButton/ActionButton';
import IconAction from '../../components/IconAction/IconAction';
import QueryResult from '../../components/QueryResult/QueryResult';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import SearchBox from '../../components/SearchBox/SearchBox';
import StatusMessage from '../../components/StatusMessage/StatusMessage';
import { getCollectionIconName } from '../../constants/appearance';
import { ROUTES } from '../../constants/routes';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useItemIds } from '../../hooks/useItems';
import { usePersistedSortAndLayout, useView } from '../../hooks/useView';
import { useSelectionStore } from '../../store/selectionStore';
import AddItemButton from './AddItemButton';
import CollectionMenu from './CollectionMenu';
import EmptyResults from './EmptyResults';
import ItemWindow from './ItemWindow';
import SelectionActions from './SelectionActions';
import ViewToolbar from './ViewToolbar';

const ItemListScreen = ({ navigation }) => {
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const collectionId = collection.id;
  const { view, updateView } = useView(collection);
  const query = useItemIds(collection, view);
  const { selectedIds, selectItems, endSelection } = useSelectionStore();
  const itemIds = query.data?.itemIds ?? [];

  // A bulk action never reaches a selected item that the view has come to hide.
  const listedSelection = selectedIds && itemIds.filter((id) => selectedIds.has(id));

  usePersistedSortAndLayout(collectionId, view, !query.isPlaceholderData);
  useBackButton(selectedIds !== null, endSelection);
  useEffect(() => endSelection, [endSelection]);

  const handleAddItem = () => navigation.navigate(ROUTES.ITEM_FORM, { collectionId });
  const handleOpenItem = useCallback(
    (itemId) => navigation.navigate(ROUTES.ITEM_DETAIL, { collectionId, itemId }),
    [navigation, collectionId],
  );

  const renderContent = () => {
    if (!collection.fields.length) {
      return (
        <StatusMessage icon="construct-outline" title={t('list.noFields')} message={t('collectionEditor.fieldsHint')}>
          <ActionButton
            label={t('collectionEditor.editTitle')}
            onPress={() => navigation.navigate(ROUTES.COLLECTION_EDITOR, { collectionId })}
          />
        </StatusMessage>
      );
    }
    if (!collection.itemCount && !itemIds.length) {
      return (
        <StatusMessage
          icon={getCollectionIconName(collection)}
          title={t('list.noItems')}
          message={t('list.noItemsMessage')}
        >
          <ActionButton icon="add" label={t('list.addItem')} onPress={handleAddItem} />
        </StatusMessage>
      );
    }
    return (
      <>
        <SearchBox
          placeholder={t('list.search', { count: collection.itemCount })}
          value={view.search}
          onChange={(search) => updateView({ search })}
        />
        <ViewToolbar collection={collection} view={view} isBusy={query.isPlaceholderData} onChange={updateView} />
        <QueryResult query={query}>
          {({ criteria }) =>
            itemIds.length ? (
              <ItemWindow
                collection={collection}
                itemIds={itemIds}
                criteria={criteria}
                layout={view.layout}
                onOpenItem={handleOpenItem}
              />
            ) : (
              <EmptyResults collection={collection} view={criteria} onChange={updateView} />
            )
          }
        </QueryResult>
        {!selectedIds && <AddItemButton onPress={handleAddItem} />}
      </>
    );
  };

  const frameProps = selectedIds
    ? {
        title: t('bulk.selected', { count: listedSelection.length }),
        leading: (
          <IconAction icon="close" label={t('bulk.endSelection')} color="onHeader" size={24} onPress={endSelection} />
        ),
        actions: (
          <ActionButton
            variant="header"
            label={t('bulk.selectAll')}
            disabled={query.isPlaceholderData}
            onPress={() => selectItems(itemIds)}
          />
        ),
        footer: <SelectionActions collection={collection} itemIds={listedSelection} onDone={endSelection} />,
      }
    : {
        title: collection.name,
        actions: <CollectionMenu collection={collection} onSelectItems={() => selectItems([])} />,
      };

  return (
    <ScreenFrame isFullWidth={view.layout === 'grid'} {...frameProps}>
      {renderContent()}
    </ScreenFrame>
  );
};

export default ItemListScreen;
