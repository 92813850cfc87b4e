import partition from 'lodash/partition';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText/AppText';
import FieldValue from '../../components/FieldValue/FieldValue';
import LinkValue from '../../components/FieldValue/LinkValue';
import Panel from '../../components/Panel/Panel';
import Row from '../../components/Row/Row';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { formatValue } from '../../fieldTypes/values';
import { spacing } from '../../theme';
import { toLocalIsoDate } from '../../utils/dateText';

const ValueContent = ({ field, value }) => {
  const localization = useLocalization();
  const { displayKind } = getFieldType(field);
  if (value === undefined) return <AppText color="muted">{localization.t('values.notSet')}</AppText>;
  if (displayKind === 'link') return <LinkValue field={field} value={value} />;
  // A screen reader would otherwise name each star character.
  const spokenProps = displayKind === 'stars' && { role: 'img', 'aria-label': formatValue(value, field, localization) };
  return (
    <AppText selectable style={styles.text} {...spokenProps}>
      <FieldValue field={field} value={value} />
    </AppText>
  );
};

/** Every value but the photos: short ones as rows of one card, and each note as a card of its own. */
const ItemValues = ({ item, fields }) => {
  const palette = usePalette();
  const { t, formatDate } = useLocalization();
  const isFilledAs = (field, displayKind) => field.id in item.values && getFieldType(field).displayKind === displayKind;
  const [noteFields, rowFields] = partition(
    fields.filter((field) => !isFilledAs(field, 'photo')),
    (field) => isFilledAs(field, 'paragraph'),
  );

  return (
    <>
      {rowFields.length > 0 && (
        <Panel variant="list" role="list">
          {rowFields.map((field, index) => (
            <Row
              key={field.id}
              role="listitem"
              gap="regular"
              isWrapping
              style={[styles.row, index > 0 && styles.divided, { borderColor: palette.divider }]}
            >
              <AppText color="muted" style={styles.text}>
                {field.label}
              </AppText>
              <ValueContent field={field} value={item.values[field.id]} />
            </Row>
          ))}
        </Panel>
      )}
      {noteFields.map((field) => (
        <Panel key={field.id} style={styles.note}>
          <AppText variant="caption" color="muted">
            {field.label}
          </AppText>
          <ValueContent field={field} value={item.values[field.id]} />
        </Panel>
      ))}
      <AppText variant="footnote" color="muted" style={styles.origin}>
        {t('item.origin', { number: item.number, date: formatDate(toLocalIsoDate(new Date(item.createdAt))) })}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 2, paddingVertical: spacing.compact },
  divided: { borderTopWidth: 1 },
  text: { maxWidth: '100%' },
  note: { gap: spacing.tiny },
  origin: { textAlign: 'center' },
});

export default ItemValues;
