import compact from 'lodash/compact';
import { StyleSheet } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import IconAction from '../../components/IconAction/IconAction';
import Panel from '../../components/Panel/Panel';
import TitledText from '../../components/TitledText/TitledText';
import Touchable from '../../components/Touchable/Touchable';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { spacing } from '../../theme';

const FieldRow = ({ field, onEdit, onDelete, startDrag, moveActionProps }) => {
  const { t } = useLocalization();
  const { label } = field;
  const traits = compact([
    t(`types.names.${field.type}`),
    field.required && t('fieldEditor.required'),
    field.showInList && t('collectionEditor.inList'),
  ]);

  return (
    <Panel variant="row" style={styles.row}>
      <IconAction
        icon="reorder-three-outline"
        size={26}
        label={t('collectionEditor.reorderField', { label })}
        onPressIn={startDrag}
        {...moveActionProps}
      />
      <Touchable onPress={onEdit} style={styles.summary} {...moveActionProps}>
        <AppIcon name={getFieldType(field).icon} color="accentText" />
        <TitledText title={label} caption={traits.join(' · ')} />
      </Touchable>
      <IconAction icon="trash-outline" size={20} label={t('common.deleteLabel', { label })} onPress={onDelete} />
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: { gap: 0, marginBottom: spacing.small, padding: spacing.tiny },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.compact, padding: spacing.tiny },
});

export default FieldRow;
