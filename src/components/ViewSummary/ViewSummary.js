import { useLocalization } from '../../context/PreferencesContext';
import { describeCriteria, describeItemCount } from '../../services/views/viewDescription';
import CollectionBadge from '../CollectionBadge/CollectionBadge';
import Panel from '../Panel/Panel';
import TitledText from '../TitledText/TitledText';

/** Says how many items a statistic or an export covers, and under which search and filters. */
const ViewSummary = ({ collection, view, count }) => {
  const localization = useLocalization();
  return (
    <Panel variant="row">
      <CollectionBadge collection={collection} />
      <TitledText
        variant="heading"
        title={describeItemCount(count, collection, view, localization)}
        caption={describeCriteria(view, collection.fields, localization) || collection.name}
      />
    </Panel>
  );
};

export default ViewSummary;
