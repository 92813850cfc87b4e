import { useLocalization } from '../../context/PreferencesContext';
import { formatValue } from '../../fieldTypes/values';
import SwitchRow from '../SwitchRow/SwitchRow';
import ClearAction from './ClearAction';

const SwitchInput = (props) => {
  const { field, label, value, onChange } = props;
  const localization = useLocalization();
  const isOn = value === 'true';
  const stateText = value ? formatValue(isOn, field, localization) : localization.t('values.notSet');
  return (
    <SwitchRow label={stateText} accessibleName={label} value={isOn} onChange={(isNowOn) => onChange(String(isNowOn))}>
      <ClearAction {...props} />
    </SwitchRow>
  );
};

export default SwitchInput;
