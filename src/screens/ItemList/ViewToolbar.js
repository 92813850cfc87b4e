import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import SheetPortal from '../../components/BottomSheet/SheetPortal';
import DelayedFade from '../../components/DelayedFade/DelayedFade';
import IconAction from '../../components/IconAction/IconAction';
import Pill from '../../components/Pill/Pill';
import Row from '../../components/Row/Row';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { describeFilter, describeSort } from '../../services/views/viewDescription';
import { findActiveSavedView, removeFilter } from '../../services/views/viewModel';
import { spacing } from '../../theme';
import FilterSheet from './FilterSheet';
import SavedViewsSheet from './SavedViewsSheet';
import SortSheet from './SortSheet';

const SHEETS = { sort: SortSheet, filter: FilterSheet, views: SavedViewsSheet };

/** The chips over the list. `onChange` takes the parts of the view that changed. */
const ViewToolbar = ({ collection, view, isBusy, onChange }) => {
  const palette = usePalette();
  const localization = useLocalization();
  const { t } = localization;
  const [openSheetName, setOpenSheetName] = useState(null);
  const OpenSheet = SHEETS[openSheetName];
  const sortLabel = describeSort(view.sort, collection.fields, t);
  const otherLayout = view.layout === 'grid' ? 'list' : 'grid';

  return (
    <Row gap="tiny" style={styles.toolbar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Pill
          variant="raised"
          icon={view.sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
          label={sortLabel}
          aria-label={t('common.labelled', { label: t('sort.title'), value: sortLabel })}
          onPress={() => setOpenSheetName('sort')}
        />
        {view.filters.map((filter) => {
          const label = describeFilter(filter, collection.fields, localization);
          const handleRemove = () => onChange({ filters: removeFilter(view.filters, filter.fieldUuid) });
          return (
            <Pill
              key={filter.fieldUuid}
              isActive
              trailingIcon="close"
              label={label}
              aria-label={t('filters.remove', { label })}
              onPress={handleRemove}
            />
          );
        })}
        <Pill
          variant="raised"
          icon="funnel-outline"
          label={t('filters.title')}
          onPress={() => setOpenSheetName('filter')}
        />
        <Pill
          variant="raised"
          icon="bookmark-outline"
          label={findActiveSavedView(collection, view)?.name ?? t('views.chip')}
          onPress={() => setOpenSheetName('views')}
        />
      </ScrollView>
      {isBusy && (
        <DelayedFade style={styles.busy}>
          <ActivityIndicator color={palette.accentText} accessibilityLabel={t('common.loading')} />
        </DelayedFade>
      )}
      <IconAction
        icon={`${otherLayout}-outline`}
        label={t(`list.layouts.${otherLayout}`)}
        onPress={() => onChange({ layout: otherLayout })}
      />
      {OpenSheet && (
        <SheetPortal>
          <OpenSheet collection={collection} view={view} onChange={onChange} onClose={() => setOpenSheetName(null)} />
        </SheetPortal>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  toolbar: { paddingRight: spacing.small, paddingTop: spacing.small, paddingBottom: 2 },
  chips: { gap: spacing.small, paddingLeft: spacing.regular, paddingRight: spacing.small },
  // Inside the search box, left of its clear button, so that it moves nothing.
  busy: { position: 'absolute', top: -34, right: 68 },
});

export default ViewToolbar;
