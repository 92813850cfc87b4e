import { useLocalization } from '../../context/PreferencesContext';
import { FIELD_TYPE_NAMES, FIELD_TYPES } from '../../fieldTypes';
import PillGroup from '../PillGroup/PillGroup';

/** Chooses one of `typeNames`, and explains the chosen type in a line. */
const TypePicker = ({ value, onChange, typeNames = FIELD_TYPE_NAMES }) => {
  const { t } = useLocalization();
  const options = typeNames.map((name) => ({
    value: name,
    label: t(`types.names.${name}`),
    icon: FIELD_TYPES[name].icon,
  }));
  return (
    <PillGroup
      label={t('fieldEditor.type')}
      hint={t(`types.hints.${value}`)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

export default TypePicker;
