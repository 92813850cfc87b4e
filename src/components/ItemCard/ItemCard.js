import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { getItemTitle, getListFields } from '../../fieldTypes/fieldRoles';
import { formatValue } from '../../fieldTypes/values';
import { radii, spacing } from '../../theme';
import AppIcon from '../AppIcon/AppIcon';
import AppText from '../AppText/AppText';
import FieldValue from '../FieldValue/FieldValue';
import Panel from '../Panel/Panel';
import ItemThumbnail from './ItemThumbnail';

// "Yes" or "12" says nothing without its label.
const needsLabel = (field) => getFieldType(field).column === 'bool' || field.options.unit === '';

/**
 * An item as a "list" row or a "grid" tile. `item` is undefined while it loads. `caption` replaces the summary line.
 * `isSelected` is a boolean only in selection mode.
 */
const ItemCard = ({ collection, item, variant = 'list', caption, isSelected, ...props }) => {
  const palette = usePalette();
  const localization = useLocalization();
  const { thumbnailField, summaryFields } = getListFields(collection.fields);
  const isGrid = variant === 'grid';
  const values = item?.values ?? {};
  const title = item ? getItemTitle(item, collection.fields, localization.t) : ' ';
  const filledFields = summaryFields.filter(({ id }) => id in values);
  const spokenValues = filledFields.map(
    (field) => `${field.label} ${formatValue(values[field.id], field, localization)}`,
  );
  const summary = filledFields.map((field, index) => (
    <Fragment key={field.id}>
      {index > 0 && ' · '}
      {needsLabel(field) && `${field.label} `}
      <FieldValue field={field} value={values[field.id]} />
    </Fragment>
  ));

  return (
    <Panel
      variant={isGrid ? 'column' : 'row'}
      aria-label={item ? [title, ...(caption ? [caption] : spokenValues)].join(', ') : localization.t('common.loading')}
      style={[isGrid ? styles.tile : styles.row, isSelected && { backgroundColor: palette.accentTint }]}
      {...props}
    >
      {(thumbnailField || isGrid) && (
        <ItemThumbnail
          collection={collection}
          fileName={values[thumbnailField?.id]}
          iconSize={isGrid ? 48 : 24}
          style={isGrid ? styles.tilePhoto : styles.rowPhoto}
        />
      )}
      <View style={isGrid ? styles.tileText : styles.rowText}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {(Boolean(caption) || summary.length > 0) && (
          <AppText variant="caption" color="muted" numberOfLines={3}>
            {caption ?? summary}
          </AppText>
        )}
      </View>
      {isSelected !== undefined && (
        <View style={isGrid && [styles.tileCheck, { backgroundColor: palette.card }]}>
          <AppIcon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accentText' : 'muted'}
          />
        </View>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 66, padding: spacing.compact },
  rowPhoto: { width: 54, height: 54, borderRadius: radii.control },
  rowText: { flex: 1, paddingLeft: 2 },
  tile: { flexGrow: 1, gap: 0, padding: 0 },
  tilePhoto: { aspectRatio: 1.1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  tileText: { minHeight: 66, padding: spacing.compact },
  tileCheck: { position: 'absolute', top: spacing.small, right: spacing.small, padding: 2, borderRadius: radii.pill },
});

export default ItemCard;
