import ActionButton from '../../components/ActionButton/ActionButton';
import BottomSheet from '../../components/BottomSheet/BottomSheet';
import FieldInput from '../../components/FieldInput/FieldInput';
import Notice from '../../components/Notice/Notice';
import { useLocalization } from '../../context/PreferencesContext';
import { useItemActions } from '../../hooks/useItemActions';
import { useValueInput } from '../../hooks/useValueInput';

const RenameChoiceSheet = ({ collection, field, value, onRenamed, onUndone, onClose }) => {
  const { t } = useLocalization();
  const { renameChoice } = useItemActions(collection);
  const { inputProps, submitValue } = useValueInput(field, value);
  const handleRename = () =>
    submitValue(async (newValue) => (await renameChoice(field, value, newValue, onUndone)) && onRenamed(newValue));

  return (
    <BottomSheet
      title={t('rename.title', { value })}
      onClose={onClose}
      footer={<ActionButton label={t('rename.apply')} onPress={handleRename} />}
    >
      <Notice>{t('rename.hint')}</Notice>
      <FieldInput {...inputProps} label={t('rename.newName')} />
    </BottomSheet>
  );
};

export default RenameChoiceSheet;
