import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, BackHandler, Platform } from 'react-native';
import { phoneDevice } from '../../src/device';

jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const { datePicker, haptics, printing, sharing, sqlite, systemUi } = phoneDevice;

test('sqlite opens a connection of its own', () => {
  sqlite.openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('curiary.db', { useNewConnection: true });
});

test('printing passes the page size, margins and a fixed text zoom', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/a.pdf' });
  await printing.createPdf({ html: '<p>', width: 595, height: 842, margin: 36 });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('sharing passes the MIME type', async () => {
  await sharing.shareFile({ uri: 'file:///cache/a.csv', mimeType: 'text/csv', fileName: 'a.csv' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.csv', { mimeType: 'text/csv', dialogTitle: 'a.csv' });
});

test.each([
  ['sqlite', openDatabaseAsync, sqlite.openConnection],
  ['printing', printToFileAsync, printing.createPdf],
  ['sharing', shareAsync, sharing.shareFile],
])('%s passes a failure on', async (name, nativeFunction, adapterFunction) => {
  nativeFunction.mockRejectedValueOnce(new Error('Native failure'));
  await expect(adapterFunction({})).rejects.toThrow('Native failure');
});

test('haptics ignores a phone without a vibration motor', async () => {
  impactAsync.mockRejectedValue(new Error('Unavailable'));
  await expect(haptics.playImpact()).resolves.toBeUndefined();
});

test('the locale drops Unicode extensions', () => {
  getLocales.mockReturnValue([{ languageTag: 'en-US-u-fw-mon', regionCode: 'US', currencySymbol: '$' }]);
  expect(phoneDevice.getLocale()).toEqual({ languageTag: 'en-US', regionCode: 'US', currencySymbol: '$' });
});

test('following the system theme clears the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  systemUi.setColorScheme(null);
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('a Back listener consumes the event', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  systemUi.addBackListener(() => {});
  expect(addEventListener.mock.lastCall[1]()).toBe(true);
});

describe('datePicker', () => {
  const PROPS = { value: new Date(1888, 2, 9), minimumDate: new Date(1583, 0, 1), maximumDate: new Date(2999, 11, 31) };
  const CHOSEN_DATE = new Date(2020, 9, 7);

  if (Platform.OS === 'android') {
    const openDialog = (respond) => {
      jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(respond);
      return datePicker.openDialog(PROPS);
    };

    test('resolves to the chosen date', async () => {
      expect(await openDialog(({ onValueChange }) => onValueChange({}, CHOSEN_DATE))).toBe(CHOSEN_DATE);
    });

    test('resolves to null when dismissed', async () => {
      expect(await openDialog(({ onDismiss }) => onDismiss())).toBeNull();
    });

    test('rejects on an error', async () => {
      await expect(openDialog(({ onError }) => onError(new Error('No activity')))).rejects.toThrow('No activity');
    });
  } else {
    test('reports the chosen date', () => {
      const onChange = jest.fn();
      render(<datePicker.InlineCalendar {...PROPS} onChange={onChange} />);
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, CHOSEN_DATE);
      expect(onChange).toHaveBeenCalledWith(CHOSEN_DATE);
    });
  }
});
