import { FlatList, StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import AppText from '../../components/AppText/AppText';
import CollectionBadge from '../../components/CollectionBadge/CollectionBadge';
import ItemCard from '../../components/ItemCard/ItemCard';
import NoMatches from '../../components/NoMatches/NoMatches';
import QueryResult from '../../components/QueryResult/QueryResult';
import TitledText from '../../components/TitledText/TitledText';
import Touchable from '../../components/Touchable/Touchable';
import YearFilterOffers from '../../components/YearFilterOffers/YearFilterOffers';
import { AccentProvider } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useGlobalSearch } from '../../hooks/useSearchQueries';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const ResultGroup = ({ result: { collection, count, hits, yearOffers }, onOpen }) => {
  const { t } = useLocalization();
  return (
    <AccentProvider accent={collection.color}>
      <View style={styles.group}>
        <Touchable onPress={() => onOpen(collection.id, { criteria: yearOffers[0]?.criteria })} style={styles.header}>
          <CollectionBadge collection={collection} size={32} />
          <TitledText title={collection.name} />
          <AppText variant="label" color="accentText">
            {count > 0 && t('counts.matches', { count })}
          </AppText>
          <AppIcon name="chevron-forward" size={16} color="accentText" />
        </Touchable>
        <YearFilterOffers offers={yearOffers} onSelect={(criteria) => onOpen(collection.id, { criteria })} />
        {hits.map(({ item, match }) => (
          <ItemCard
            key={item.id}
            collection={collection}
            item={item}
            caption={match && t('common.labelled', { label: match.field.label, value: match.excerpt })}
            onPress={() => onOpen(collection.id, { itemId: item.id })}
          />
        ))}
      </View>
    </AccentProvider>
  );
};

const GlobalSearchResults = ({ collections, search, onOpen, onClear }) => {
  const query = useGlobalSearch(collections, search);
  const renderResults = (results) => (
    <FlatList
      data={results}
      keyExtractor={({ collection }) => collection.uuid}
      renderItem={({ item: result }) => <ResultGroup result={result} onOpen={onOpen} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
  return (
    <QueryResult query={query}>
      {(results) => (results.length ? renderResults(results) : <NoMatches onClear={onClear} />)}
    </QueryResult>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.regular, padding: spacing.regular, paddingTop: spacing.small },
  group: { gap: spacing.small },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});

export default GlobalSearchResults;
