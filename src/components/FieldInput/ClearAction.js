import { useLocalization } from '../../context/PreferencesContext';
import ActionButton from '../ActionButton/ActionButton';

/** Shown while an optional field has a value. */
const ClearAction = ({ field, label, value, onChange }) => {
  const { t } = useLocalization();
  if (field.required || !value) return null;
  return (
    <ActionButton
      variant="text"
      label={t('common.clear')}
      aria-label={t('form.clearField', { label })}
      onPress={() => onChange('')}
    />
  );
};

export default ClearAction;
