import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { MAX_DECIMALS } from '../../constants/limits';
import { useLocalization } from '../../context/PreferencesContext';
import { parseInput, toInput } from '../../fieldTypes/values';
import FieldInput from '../FieldInput/FieldInput';

const RangeFilter = ({ field, filter, onChange }) => {
  const localization = useLocalization();
  // A bound is not a stored value: it is optional, and keeps decimals that the field would round away.
  const boundField = { ...field, required: false, options: { ...field.options, maxDecimals: MAX_DECIMALS } };
  const [inputs, setInputs] = useState({
    min: toInput(filter?.min, field, localization),
    max: toInput(filter?.max, field, localization),
  });

  const handleChange = (newInputs) => {
    setInputs(newInputs);
    const { min, max } = mapValues(newInputs, (input) => parseInput(input, boundField, localization).value);
    onChange(min === null && max === null ? null : { kind: 'range', min, max });
  };

  return ['min', 'max'].map((bound) => (
    <FieldInput
      key={bound}
      field={boundField}
      label={localization.t(`filters.bounds.${bound}`)}
      value={inputs[bound]}
      errorKey={parseInput(inputs[bound], boundField, localization).errorKey}
      onChange={(input) => handleChange({ ...inputs, [bound]: input })}
    />
  ));
};

export default RangeFilter;
