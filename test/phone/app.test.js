import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import FieldFrame from '../../src/components/FieldFrame/FieldFrame';
import { FIELD_TYPE_NAMES } from '../../src/fieldTypes';
import { addCollection, restoreFile } from '../support/testServices';
import { openCollection, pressButtons, renderApp, restartApp, settleScreen, typeText } from './support/renderApp';

jest.mock('expo-linking');
// A transparent spy, to count renders and to inject a render error.
jest.mock('../../src/components/FieldFrame/FieldFrame', () =>
  jest.fn(jest.requireActual('../../src/components/FieldFrame/FieldFrame').default),
);

const failCall = () => {
  throw new Error('SQLITE_FULL');
};

const openNewItemForm = async (fields) => {
  const app = await openCollection(fields);
  await pressButtons('Add item');
  return app;
};

const openAllTypes = async () => {
  const app = await renderApp({
    seedData: (services) => restoreFile(services, 'test/fixtures/backups/all-types.json'),
  });
  await pressButtons(/Münzen/);
  return app;
};

test('a form with all 13 types saves an item into the list', async () => {
  await openNewItemForm(FIELD_TYPE_NAMES);
  await typeText('Field 1', 'Dime');
  await pressButtons('Save');
  expect(screen.getByRole('button', { name: 'Dime' })).toBeOnTheScreen();
});

test('Item Detail shows formatted values', async () => {
  await openAllTypes();
  await pressButtons(/^Taler/);
  expect(screen.getByText('March 9, 1888')).toBeOnTheScreen();
});

test('Statistics draws its charts', async () => {
  await openAllTypes();
  await pressButtons('Menu', 'Statistics');
  expect(screen.getByRole('button', { name: '1888: 1 item' })).toBeOnTheScreen();
});

test('a link that no app opens shows an error', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await openAllTypes();
  await pressButtons(/^Taler/);
  fireEvent.press(screen.getAllByRole('link')[0]);
  await settleScreen();
  expect(screen.getByText('No app could open this link')).toBeOnTheScreen();
});

test('a failed renderer shows "Could not create PDF"', async () => {
  const { device } = await openAllTypes();
  device.printing.createPdf = async () => failCall();
  await pressButtons('Menu', 'Export PDF', 'Create PDF');
  expect(screen.getByText('Could not create PDF')).toBeOnTheScreen();
});

test('a backup over 200 MB warns before anything is written', async () => {
  const { device } = await renderApp({ seedData: (services) => addCollection(services, ['image'], [['front']]) });
  device.files.getFileSize = async () => 160_000_000;
  await pressButtons('Menu', 'Backup & Restore', 'Back up');
  expect(screen.getByText(/The file will be about 213 MB/)).toBeOnTheScreen();
  expect(await device.files.listFileNames('transfer')).toEqual([]);
});

test('a failed write shows an error and keeps the input', async () => {
  const { interceptor } = await openNewItemForm(['text']);
  await typeText('Field 1', 'Dime');
  interceptor.onCall = failCall;
  await pressButtons('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  interceptor.onCall = null;
  await pressButtons('OK');
  expect(screen.getByLabelText('Field 1')).toHaveDisplayValue('Dime');
});

test('closing a form whose edit was reverted leaves no draft', async () => {
  const { device } = await openNewItemForm(['text', { type: 'boolean', required: true }]);
  await typeText('Field 1', 'D');
  await typeText('Field 1', '');
  await pressButtons('Close');
  await restartApp(device);
  expect(screen.getByRole('button', { name: 'New collection' })).toBeOnTheScreen();
});

test('a failed start offers Retry', async () => {
  const { interceptor } = await renderApp({ onDeviceCall: failCall });
  interceptor.onCall = null;
  await pressButtons('Retry');
  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
});

test('a failed render offers Retry', async () => {
  await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await FieldFrame.withImplementation(failCall, () => pressButtons('Create'));
  consoleError.mockRestore();
  await pressButtons('Retry');
  expect(screen.getByText('No collections yet')).toBeOnTheScreen();
});

test('a keystroke in a form of 40 fields renders only its own field', async () => {
  await openNewItemForm(Array(40).fill('text'));
  FieldFrame.mockClear();
  await typeText('Field 7', 'D');
  await typeText('Field 7', 'Di');
  expect(new Set(FieldFrame.mock.calls.map(([{ label }]) => label))).toEqual(new Set(['Field 7']));
});

test('a screen reader can move a collection up', async () => {
  await renderApp({
    seedData: (services) => addCollection(services, [], [], 'A').then(() => addCollection(services, [], [], 'B')),
  });
  fireEvent(screen.getByRole('button', { name: /^B/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await settleScreen();
  expect(screen.getAllByText(/^[AB] ·/)[0]).toHaveTextContent('B · 0 items');
});

test('Back closes the menu and stays on the screen', async () => {
  const { pressBack } = await openAllTypes();
  await pressButtons('Menu');
  await pressBack();
  expect(screen.queryByText('Export PDF')).toBeNull();
  expect(screen.getByRole('button', { name: 'Add item' })).toBeOnTheScreen();
});
