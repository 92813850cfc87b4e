import ActionButton from '../../components/ActionButton/ActionButton';
import NoMatches from '../../components/NoMatches/NoMatches';
import { useLocalization } from '../../context/PreferencesContext';
import { useYearFilterSuggestions } from '../../hooks/useSearchQueries';
import { describeFilter } from '../../services/views/viewDescription';
import { setFilter } from '../../services/views/viewModel';

const EmptyResults = ({ collection, view, onChange }) => {
  const localization = useLocalization();
  const { data: suggestions = [] } = useYearFilterSuggestions(collection, view);
  return (
    <NoMatches onClear={() => onChange({ search: '', filters: [] })}>
      {suggestions.map(({ field, filter, count }) => (
        <ActionButton
          key={field.id}
          icon="funnel-outline"
          label={`${describeFilter(filter, [field], localization)} · ${localization.t('counts.items', { count })}`}
          onPress={() => onChange({ search: '', filters: setFilter(view.filters, filter) })}
        />
      ))}
    </NoMatches>
  );
};

export default EmptyResults;
