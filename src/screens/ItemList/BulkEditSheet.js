import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon/AppIcon';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import ButtonRow from '../../components/ButtonRow/ButtonRow';
import FieldInput from '../../components/FieldInput/FieldInput';
import TitledText from '../../components/TitledText/TitledText';
import Touchable from '../../components/Touchable/Touchable';
import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { useValueInput } from '../../hooks/useValueInput';
import { spacing } from '../../theme';

const ValueStep = ({ field, count, onApply, onClose }) => {
  const { t } = useLocalization();
  const { inputProps, submitValue } = useValueInput(field, getFieldType(field).requiredInput);
  const buttons = [
    !field.required && { variant: 'outlined', label: t('bulk.clear'), onPress: () => onApply(field, null) },
    { label: t('bulk.apply'), onPress: () => submitValue((value) => onApply(field, value)) },
  ];
  return (
    <BottomSheet title={t('bulk.editTitle', { count })} onClose={onClose} footer={<ButtonRow buttons={buttons} />}>
      <FieldInput {...inputProps} />
    </BottomSheet>
  );
};

/** Asks for a field, then for its value. `onApply(field, value)` gets null to clear the field. */
const BulkEditSheet = ({ fields, count, onApply, onClose }) => {
  const { t } = useLocalization();
  const [chosenField, setChosenField] = useState(null);
  if (chosenField) return <ValueStep field={chosenField} count={count} onApply={onApply} onClose={onClose} />;

  return (
    <BottomSheet title={t('bulk.chooseField')} onClose={onClose}>
      <View>
        {fields
          .filter((field) => !isPhotoField(field))
          .map((field) => (
            <Touchable key={field.id} onPress={() => setChosenField(field)} style={styles.option}>
              <AppIcon name={getFieldType(field).icon} />
              <TitledText variant="body" title={field.label} />
              <AppIcon name="chevron-forward" />
            </Touchable>
          ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  option: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
});

export default BulkEditSheet;
