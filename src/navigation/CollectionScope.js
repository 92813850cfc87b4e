import QueryResult from '../components/QueryResult/QueryResult';
import ScreenFrame from '../components/ScreenFrame/ScreenFrame';
import StatusMessage from '../components/StatusMessage/StatusMessage';
import { AccentProvider } from '../context/AccentContext';
import { CollectionContext } from '../context/CollectionContext';
import { useLocalization } from '../context/PreferencesContext';
import { useCollections } from '../hooks/useCollections';

/** Gives a screen the collection `collectionId` and its accent colour. */
const CollectionScope = ({ collectionId, children }) => {
  const { t } = useLocalization();
  const query = useCollections();
  const collection = query.data?.find(({ id }) => id === collectionId);

  if (!collection) {
    return (
      <ScreenFrame title={t('home.title')}>
        <QueryResult query={query}>
          {() => <StatusMessage icon="albums-outline" title={t('list.missing')} />}
        </QueryResult>
      </ScreenFrame>
    );
  }
  return (
    <CollectionContext value={collection}>
      <AccentProvider accent={collection.color}>{children}</AccentProvider>
    </CollectionContext>
  );
};

export default CollectionScope;
