import { isIsoDate, toLocalIsoDate, toLocalNoon } from '../../src/utils/dateText';

/** Stands in for iOS's inline calendar. */
const BrowserCalendar = ({ label, value, minimumDate, maximumDate, onChange }) => (
  <input
    type="date"
    aria-label={label}
    defaultValue={toLocalIsoDate(value)}
    min={toLocalIsoDate(minimumDate)}
    max={toLocalIsoDate(maximumDate)}
    onChange={({ target }) => isIsoDate(target.value) && onChange(toLocalNoon(target.value))}
    style={{
      boxSizing: 'border-box',
      width: '100%',
      padding: 14,
      border: '1px solid #C3CCDB',
      borderRadius: 10,
      font: '16px Inter_400Regular',
    }}
  />
);

export default BrowserCalendar;
