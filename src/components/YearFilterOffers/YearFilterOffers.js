import { useLocalization } from '../../context/PreferencesContext';
import { describeFilter } from '../../services/views/viewDescription';
import ActionButton from '../ActionButton/ActionButton';

/** A button for each result of suggestYearFilters. `onSelect` gets its `{ search, filters }`. */
const YearFilterOffers = ({ offers, onSelect }) => {
  const localization = useLocalization();
  return offers.map(({ field, filter, count, criteria }) => (
    <ActionButton
      key={field.id}
      icon="funnel-outline"
      label={`${describeFilter(filter, [field], localization)} · ${localization.t('counts.items', { count })}`}
      onPress={() => onSelect(criteria)}
    />
  ));
};

export default YearFilterOffers;
