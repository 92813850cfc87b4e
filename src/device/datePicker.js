import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const InlineCalendar = ({ value, minimumDate, maximumDate, locale, accentColor, onChange }) => (
  <DateTimePicker
    mode="date"
    display="inline"
    value={value}
    minimumDate={minimumDate}
    maximumDate={maximumDate}
    locale={locale}
    accentColor={accentColor}
    onValueChange={(event, date) => onChange(date)}
  />
);

/** Resolves to the chosen Date, or null. Android clamps to 1970 unless both bounds are passed. */
const openDialog = ({ value, minimumDate, maximumDate }) =>
  new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });

/** Android has a system dialog. iOS has a view, which the app shows in a sheet. */
export const datePicker = Platform.select({ android: { openDialog }, ios: { InlineCalendar } });
