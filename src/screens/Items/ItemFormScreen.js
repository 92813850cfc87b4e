import { useState } from 'react';
import QueryResult from '../../components/QueryResult/QueryResult';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import StatusMessage from '../../components/StatusMessage/StatusMessage';
import { ROUTES } from '../../constants/routes';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useItem } from '../../hooks/useItems';
import { usePinnedFields } from '../../hooks/usePinnedFields';
import { useView } from '../../hooks/useView';
import { pickInputs } from '../../services/itemFormModel';
import ItemForm from './ItemForm';

/** Route params: `itemId` to edit an item, and `prefilledInputs` from a draft or a duplicate. */
const ItemFormScreen = ({ navigation, route }) => {
  const { itemId, prefilledInputs } = route.params;
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const { view, updateView } = useView(collection);
  const { showSnackbar } = useFeedback();
  const itemQuery = useItem(collection, itemId);
  const { pinnedUuids, togglePin } = usePinnedFields(collection);
  const [{ savedCount, initialInputs }, setEntryState] = useState({ savedCount: 0, initialInputs: prefilledInputs });

  if (itemId && !itemQuery.data) {
    return (
      <ScreenFrame title={t('form.editTitle')}>
        <QueryResult query={itemQuery}>
          {() => <StatusMessage icon="help-outline" title={t('item.missing')} />}
        </QueryResult>
      </ScreenFrame>
    );
  }

  const handleFinish = () => {
    // A new item must not look lost under the search that failed to find it.
    if (!itemId) updateView({ search: '' });
    if (!itemId && view.filters.length) showSnackbar(t('form.savedUnderFilters'));
    // An item opened from Home's search has no list beneath it.
    const hasList = navigation.getState().routes.some(({ name }) => name === ROUTES.ITEM_LIST);
    if (hasList) navigation.popTo(ROUTES.ITEM_LIST, undefined, { merge: true });
    else navigation.popTo(ROUTES.COLLECTION_LIST);
  };

  const handleAddNext = (formValues) => {
    const pinnedFields = collection.fields.filter(({ uuid }) => pinnedUuids.includes(uuid));
    setEntryState({ savedCount: savedCount + 1, initialInputs: pickInputs(formValues, pinnedFields) });
  };

  return (
    <ItemForm
      key={savedCount}
      collection={collection}
      item={itemQuery.data}
      initialInputs={initialInputs}
      savedCount={savedCount}
      pinnedUuids={pinnedUuids}
      onTogglePin={togglePin}
      onFinish={handleFinish}
      onAddNext={handleAddNext}
    />
  );
};

export default ItemFormScreen;
