import range from 'lodash/range';
import { useController } from 'react-hook-form';
import FormTextField from '../../components/FormTextField/FormTextField';
import PillGroup from '../../components/PillGroup/PillGroup';
import { MAX_DECIMALS, MAX_STARS, MIN_STARS } from '../../constants/limits';
import { useLocalization } from '../../context/PreferencesContext';
import { FIELD_TYPES } from '../../fieldTypes';

const DecimalsOption = ({ control }) => {
  const { t } = useLocalization();
  const { value, onChange } = useController({ control, name: 'options.decimals' }).field;
  const options = range(MAX_DECIMALS + 1).map((decimals) => ({ value: decimals, label: String(decimals) }));
  return <PillGroup label={t('fieldEditor.decimals')} options={options} value={value} onChange={onChange} />;
};

const UnitOption = ({ control }) => {
  const { t } = useLocalization();
  return (
    <FormTextField
      control={control}
      name="options.unit"
      label={t('fieldEditor.unit')}
      placeholder={t('fieldEditor.unitPlaceholder')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};

const MaxStarsOption = ({ control, usage }) => {
  const { t } = useLocalization();
  const { value, onChange } = useController({ control, name: 'options.maxStars' }).field;
  const highestRating = usage?.maxKey ?? 0;
  const options = range(MIN_STARS, MAX_STARS + 1).map((stars) => ({
    value: stars,
    label: String(stars),
    disabled: stars < highestRating,
  }));
  const hint = highestRating > MIN_STARS && t('fieldEditor.starsInUse', { stars: highestRating });
  return (
    <PillGroup label={t('fieldEditor.maxStars')} hint={hint} options={options} value={value} onChange={onChange} />
  );
};

const OPTION_CONTROLS = { decimals: DecimalsOption, unit: UnitOption, maxStars: MaxStarsOption };

/** One control for each option of the field type `type`. */
const FieldOptions = ({ control, type, usage }) =>
  Object.keys(FIELD_TYPES[type].defaultOptions).map((name) => {
    const OptionControl = OPTION_CONTROLS[name];
    return <OptionControl key={name} control={control} usage={usage} />;
  });

export default FieldOptions;
