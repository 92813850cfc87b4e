import ItemCard from '../../components/ItemCard/ItemCard';
import Notice from '../../components/Notice/Notice';
import { useLocalization } from '../../context/PreferencesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSimilarItems } from '../../hooks/useSearchQueries';

const SimilarItems = ({ collection, title, itemId }) => {
  const { t } = useLocalization();
  const { data: items = [] } = useSimilarItems(collection, title, itemId);
  useAnnouncement(items.length > 0 && t('form.similar'));
  if (!items.length) return null;

  return (
    <>
      <Notice icon="copy-outline" color="warning">
        {t('form.similar')}
      </Notice>
      {items.map((item) => (
        <ItemCard key={item.id} role="group" accessible collection={collection} item={item} />
      ))}
    </>
  );
};

export default SimilarItems;
