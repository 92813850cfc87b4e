import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import AppText from '../../components/AppText/AppText';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import ButtonRow from '../../components/ButtonRow/ButtonRow';
import FieldFilter from '../../components/FieldFilter/FieldFilter';
import TitledText from '../../components/TitledText/TitledText';
import Touchable from '../../components/Touchable/Touchable';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { useMatchCount } from '../../hooks/useSearchQueries';
import { describeCondition } from '../../services/views/viewDescription';
import { findFilter, removeFilter, renameFilterValue, setFilter } from '../../services/views/viewModel';
import { spacing } from '../../theme';
import RenameChoiceSheet from './RenameChoiceSheet';

const FilterSheet = ({ collection, view, onChange, onClose }) => {
  const palette = usePalette();
  const localization = useLocalization();
  const { t } = localization;
  const [filters, setFilters] = useState(view.filters);
  const [expandedUuid, setExpandedUuid] = useState(null);
  const [renaming, setRenaming] = useState(null);
  const { data: count } = useMatchCount(collection, { search: view.search, filters });

  const applyFilters = (appliedFilters) => {
    onChange({ filters: appliedFilters });
    onClose();
  };

  if (renaming) {
    const handleRenamed = (newValue) =>
      applyFilters(renameFilterValue(filters, renaming.field, renaming.value, newValue));
    return (
      <RenameChoiceSheet
        collection={collection}
        {...renaming}
        onRenamed={handleRenamed}
        onUndone={() => onChange({ filters })}
        onClose={() => setRenaming(null)}
      />
    );
  }

  const renderField = (field) => {
    const filter = findFilter(filters, field);
    const isExpanded = field.uuid === expandedUuid;
    const handleChange = (condition) =>
      setFilters(
        condition ? setFilter(filters, { fieldUuid: field.uuid, ...condition }) : removeFilter(filters, field.uuid),
      );
    return (
      <View key={field.uuid} style={[styles.section, { borderColor: palette.divider }]}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setExpandedUuid(isExpanded ? null : field.uuid)}
          style={styles.summary}
        >
          <AppIcon name={getFieldType(field).icon} color={filter ? 'accentText' : 'muted'} />
          <TitledText variant={isExpanded ? 'strong' : 'body'} title={field.label} />
          {filter && (
            <AppText variant="label" color="accentText" numberOfLines={2} style={styles.condition}>
              {describeCondition(filter, field, localization)}
            </AppText>
          )}
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
        {isExpanded && (
          <FieldFilter
            field={field}
            filter={filter}
            onChange={handleChange}
            onRename={(value) => setRenaming({ field, value })}
          />
        )}
      </View>
    );
  };

  const buttons = [
    filters.length > 0 && { variant: 'outlined', label: t('filters.clearAll'), onPress: () => applyFilters([]) },
    {
      label: count === undefined ? t('common.done') : t('filters.show', { count }),
      onPress: () => applyFilters(filters),
    },
  ];
  return (
    <BottomSheet title={t('filters.title')} onClose={onClose} footer={<ButtonRow buttons={buttons} />}>
      <View>{collection.fields.map(renderField)}</View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  section: { borderTopWidth: 1 },
  summary: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  condition: { maxWidth: '45%', textAlign: 'right' },
});

export default FilterSheet;
