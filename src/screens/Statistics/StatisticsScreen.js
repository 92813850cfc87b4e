import sortBy from 'lodash/sortBy';
import { FlatList, StyleSheet } from 'react-native';
import FieldChart from '../../components/FieldChart/FieldChart';
import NoMatches from '../../components/NoMatches/NoMatches';
import QueryResult from '../../components/QueryResult/QueryResult';
import ScreenFrame from '../../components/ScreenFrame/ScreenFrame';
import StatusMessage from '../../components/StatusMessage/StatusMessage';
import ViewSummary from '../../components/ViewSummary/ViewSummary';
import { ROUTES } from '../../constants/routes';
import { useRouteCollection } from '../../context/CollectionContext';
import { useLocalization } from '../../context/PreferencesContext';
import { findTitleField } from '../../fieldTypes/fieldRoles';
import { useStatistics } from '../../hooks/useStatistics';
import { useView } from '../../hooks/useView';
import { setFilter } from '../../services/views/viewModel';
import { spacing } from '../../theme';

/** The cards that say the least go last: the title, which rarely repeats, and then fields without any value. */
const orderCards = (summaries, fields) =>
  sortBy(summaries, [({ filledCount }) => filledCount === 0, ({ field }) => field.id === findTitleField(fields)?.id]);

const StatisticsScreen = ({ navigation }) => {
  const { t } = useLocalization();
  const collection = useRouteCollection();
  const { view, updateView } = useView(collection);
  const query = useStatistics(collection, view);

  const handleSelect = (filter) => {
    navigation.popTo(ROUTES.ITEM_LIST, { collectionId: collection.id });
    updateView({ filters: setFilter(view.filters, filter) });
  };

  const renderStatistics = ({ itemCount, summaries }) => {
    if (!collection.itemCount) return <StatusMessage icon="stats-chart-outline" title={t('statistics.empty')} />;
    if (!itemCount) return <NoMatches onClear={() => updateView({ search: '', filters: [] })} />;
    return (
      <FlatList
        data={orderCards(summaries, collection.fields)}
        keyExtractor={({ field }) => field.uuid}
        renderItem={({ item: summary }) => (
          <FieldChart summary={summary} itemCount={itemCount} onSelect={handleSelect} />
        )}
        ListHeaderComponent={<ViewSummary collection={collection} view={view} count={itemCount} />}
        initialNumToRender={4}
        contentContainerStyle={styles.content}
      />
    );
  };

  return (
    <ScreenFrame title={t('statistics.title')}>
      <QueryResult query={query}>{renderStatistics}</QueryResult>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.compact, padding: spacing.regular },
});

export default StatisticsScreen;
