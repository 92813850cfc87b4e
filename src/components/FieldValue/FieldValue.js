import { useLocalization } from '../../context/PreferencesContext';
import { getFieldType } from '../../fieldTypes';
import { formatValue } from '../../fieldTypes/values';
import ColorValue from './ColorValue';
import StarsValue from './StarsValue';

const DISPLAYS = { stars: StarsValue, color: ColorValue };

/** A value as a run of text. It goes inside an AppText, whose size and colour it takes. */
const FieldValue = ({ field, value }) => {
  const localization = useLocalization();
  const Display = DISPLAYS[getFieldType(field).displayKind];
  return Display ? <Display field={field} value={value} /> : formatValue(value, field, localization);
};

export default FieldValue;
