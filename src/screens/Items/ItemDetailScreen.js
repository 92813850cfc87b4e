import IconAction from '../../components/IconAction/IconAction';
import OverflowMenu from '../../components/OverflowMenu/OverflowMenu';
import QueryResult from '../../components/QueryResult/QueryResult';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import ScrollContent from '../../components/ScrollContent/ScrollContent';
import StatusMessage from '../../components/StatusMessage/StatusMessage';
import { ROUTES } from '../../constants/routes';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { getItemTitle } from '../../fieldTypes/fieldRoles';
import { useItemActions } from '../../hooks/useItemActions';
import { useItem, useItemIds } from '../../hooks/useItems';
import { useView } from '../../hooks/useView';
import ItemPager from './ItemPager';
import ItemPhotos from './ItemPhotos';
import ItemValues from './ItemValues';

const ItemDetailScreen = ({ navigation, route }) => {
  const { collectionId, itemId } = route.params;
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const query = useItem(collection, itemId);
  const itemIds = useItemIds(collection, useView(collection).view).data?.itemIds ?? [];
  const { deleteItems, copyItemInputs } = useItemActions(collection);
  const item = query.data;
  const title = item ? getItemTitle(item, collection.fields, t) : collection.name;
  const index = itemIds.indexOf(itemId);

  const handleDuplicate = async () => {
    const prefilledInputs = await copyItemInputs(item);
    if (prefilledInputs) navigation.navigate(ROUTES.ITEM_FORM, { collectionId, prefilledInputs });
  };

  const handleDelete = async () =>
    (await deleteItems([item.id], t('common.deleteNamed', { name: title }))) && navigation.goBack();

  const actions = item && (
    <>
      <IconAction
        icon="create-outline"
        label={t('item.edit')}
        color="onHeader"
        size={24}
        onPress={() => navigation.navigate(ROUTES.ITEM_FORM, { collectionId, itemId: item.id })}
      />
      <OverflowMenu
        entries={[
          { label: t('item.duplicate'), icon: 'copy-outline', onPress: handleDuplicate },
          { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: handleDelete },
        ]}
      />
    </>
  );
  const pager = index >= 0 && itemIds.length > 1 && (
    <ItemPager
      index={index}
      count={itemIds.length}
      onChange={(newIndex) => navigation.setParams({ itemId: itemIds[newIndex] })}
    />
  );

  return (
    <ScreenFrame title={title} actions={actions} footer={pager}>
      <QueryResult query={query}>
        {() =>
          item ? (
            <ScrollContent key={item.id}>
              <ItemPhotos
                item={item}
                fields={collection.fields}
                onOpen={(params) => navigation.navigate(ROUTES.PHOTO_VIEWER, params)}
              />
              <ItemValues item={item} fields={collection.fields} />
            </ScrollContent>
          ) : (
            <StatusMessage icon="help-outline" title={t('item.missing')} />
          )
        }
      </QueryResult>
    </ScreenFrame>
  );
};

export default ItemDetailScreen;
