import compact from 'lodash/compact';
import { StyleSheet } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import AppText from '../../components/AppText/AppText';
import IconBadge from '../../components/IconBadge/IconBadge';
import Notice from '../../components/Notice/Notice';
import Panel from '../../components/Panel/Panel';
import Row from '../../components/Row/Row';
import TitledText from '../../components/TitledText/TitledText';
import { NAMED_COLORS } from '../../constants/appearance';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { formatValue } from '../../fieldTypes/values';
import { listColumnNotices } from '../../services/spreadsheet/importNotices';
import { spacing } from '../../theme';

/** One column of the preview. `mapping` is undefined when the column is skipped. */
const ColumnCard = ({ column, mapping, isTitle, isNewField, onPress }) => {
  const localization = useLocalization();
  const { t } = localization;
  const field = mapping?.field;
  const traits = field
    ? compact([t(`types.names.${field.type}`), isTitle && t('import.titleColumn'), isNewField && t('import.newField')])
    : [t('import.skipped')];
  const title = (
    <>
      {field && field.label !== column.label ? `${column.label} → ${field.label}` : column.label}
      <AppText variant="caption" color={field ? 'accentText' : 'muted'}>
        {' '}
        · {traits.join(' · ')}
      </AppText>
    </>
  );

  return (
    <Panel onPress={onPress} style={styles.card}>
      <Row gap="compact">
        <IconBadge
          icon={field ? getFieldType(field).icon : 'remove'}
          accent={field ? undefined : NAMED_COLORS.grey}
          size={36}
        />
        <TitledText
          title={title}
          caption={mapping?.report.samples.map((value) => formatValue(value, field, localization)).join('  |  ')}
          captionLines={2}
        />
        <AppIcon name="chevron-forward" />
      </Row>
      {mapping &&
        listColumnNotices(mapping, t).map((notice) => (
          <Notice key={notice} color="warning">
            {notice}
          </Notice>
        ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.small, marginBottom: 2, padding: spacing.compact },
});

export default ColumnCard;
