import NoMatches from '../../components/NoMatches/NoMatches';
import YearFilterOffers from '../../components/YearFilterOffers/YearFilterOffers';
import { useYearFilterSuggestions } from '../../hooks/useSearchQueries';

const EmptyResults = ({ collection, view, onChange }) => {
  const { data: offers = [] } = useYearFilterSuggestions(collection, view);
  return (
    <NoMatches onClear={() => onChange({ search: '', filters: [] })}>
      <YearFilterOffers offers={offers} onSelect={onChange} />
    </NoMatches>
  );
};

export default EmptyResults;
