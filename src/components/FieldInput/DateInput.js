import { clamp } from 'date-fns/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_YEAR } from '../../constants/limits';
import { usePalette } from '../../context/AccentContext';
import { useLocalization } from '../../context/PreferencesContext';
import { useDevice } from '../../context/ServicesContext';
import { parseInput, toInput } from '../../fieldTypes/values';
import { useFeedback } from '../../hooks/useFeedback';
import { toLocalIsoDate, toLocalNoon } from '../../utils/dateText';
import AppText from '../AppText/AppText';
import PickerSheet from '../PickerSheet/PickerSheet';
import PickerTextBox from './PickerTextBox';

// Native calendars are Julian before October 1582, and would return a shifted date. Earlier dates are typed.
const PICKER_BOUNDS = { minimumDate: toLocalNoon('1583-01-01'), maximumDate: toLocalNoon(`${MAX_YEAR}-12-31`) };

const DateInput = (props) => {
  const { field, label, value, onChange } = props;
  const { openDialog, InlineCalendar } = useDevice().datePicker;
  const palette = usePalette();
  const localization = useLocalization();
  const { t, locale, formatDate, formatNumericDate } = localization;
  const { runAction } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isoDate = parseInput(value, field, localization).value;
  const getInitialDate = () =>
    clamp(toLocalNoon(isoDate ?? toLocalIsoDate(new Date())), {
      start: PICKER_BOUNDS.minimumDate,
      end: PICKER_BOUNDS.maximumDate,
    });
  const handlePick = (date) => date && onChange(toInput(toLocalIsoDate(date), field, localization));

  const handleOpenPicker = async () => {
    if (openDialog)
      handlePick(await runAction(t('errors.title'), () => openDialog({ value: getInitialDate(), ...PICKER_BOUNDS })));
    else setIsSheetOpen(true);
  };

  return (
    <>
      <PickerTextBox
        {...props}
        icon="calendar-outline"
        placeholder={formatNumericDate(t('form.datePattern'))}
        onOpenPicker={handleOpenPicker}
      />
      {isoDate && (
        <AppText variant="caption" color="muted">
          {formatDate(isoDate)}
        </AppText>
      )}
      {isSheetOpen && (
        <PickerSheet
          title={label}
          initialValue={getInitialDate()}
          onPick={handlePick}
          onClose={() => setIsSheetOpen(false)}
        >
          {(date, setDate) => (
            <View style={styles.calendar}>
              <InlineCalendar
                label={label}
                value={date}
                onChange={setDate}
                locale={locale}
                accentColor={palette.accentText}
                {...PICKER_BOUNDS}
              />
            </View>
          )}
        </PickerSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});

export default DateInput;
