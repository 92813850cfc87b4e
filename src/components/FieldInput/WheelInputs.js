import range from 'lodash/range';
import { useState } from 'react';
import { MAX_YEAR, MIN_YEAR } from '../../constants/limits';
import { useLocalization } from '../../context/PreferencesContext';
import { parseInput, toInput } from '../../fieldTypes/values';
import { splitIsoDate, toIsoMonth, toLocalIsoDate } from '../../utils/dateText';
import PickerSheet from '../PickerSheet/PickerSheet';
import Row from '../Row/Row';
import PickerTextBox from './PickerTextBox';
import Wheel from './Wheel';

const CENTURIES = range(MIN_YEAR, MAX_YEAR, 100);
const MONTHS = range(1, 13);

// One wheel of 2,000 years is slow on phones, so the century is chosen first.
const YearWheels = ({ value, onChange }) => {
  const { t } = useLocalization();
  const yearOfCentury = value % 100;
  const century = value - yearOfCentury;
  return (
    <>
      <Wheel
        label={t('form.century')}
        options={CENTURIES}
        formatOption={(start) => `${start}–${start + 99}`}
        value={century}
        onChange={(start) => onChange(start + yearOfCentury)}
      />
      <Wheel label={t('types.names.year')} options={range(century, century + 100)} value={value} onChange={onChange} />
    </>
  );
};

const MonthWheels = ({ value, onChange }) => {
  const { t, formatMonthName } = useLocalization();
  const [year, month] = splitIsoDate(value);
  return (
    <>
      <YearWheels value={year} onChange={(newYear) => onChange(toIsoMonth(newYear, month))} />
      <Wheel
        label={t('types.names.month')}
        options={MONTHS}
        formatOption={formatMonthName}
        value={month}
        onChange={(newMonth) => onChange(toIsoMonth(year, newMonth))}
      />
    </>
  );
};

const WheelInput = ({ Wheels, getDefaultValue, ...props }) => {
  const { field, label, value, onChange } = props;
  const localization = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerTextBox {...props} icon="chevron-down" onOpenPicker={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <PickerSheet
          title={label}
          initialValue={parseInput(value, field, localization).value ?? getDefaultValue()}
          onPick={(picked) => onChange(toInput(picked, field, localization))}
          onClose={() => setIsSheetOpen(false)}
        >
          {(picked, setPicked) => (
            <Row gap="compact" isWrapping>
              <Wheels value={picked} onChange={setPicked} />
            </Row>
          )}
        </PickerSheet>
      )}
    </>
  );
};

export const YearInput = (props) => {
  const { t } = useLocalization();
  return (
    <WheelInput
      {...props}
      Wheels={YearWheels}
      getDefaultValue={() => new Date().getFullYear()}
      placeholder={t('form.datePattern').slice(0, 4)}
      keyboardType="number-pad"
    />
  );
};

export const MonthInput = (props) => {
  const localization = useLocalization();
  const placeholder = toInput(localization.t('form.datePattern').slice(0, 7), props.field, localization);
  return (
    <WheelInput
      {...props}
      Wheels={MonthWheels}
      getDefaultValue={() => toLocalIsoDate(new Date()).slice(0, 7)}
      placeholder={placeholder}
    />
  );
};
