import { fireEvent, screen } from '@testing-library/react-native';
import { addCollection } from '../support/testServices';
import { openCollection, pressButtons, renderApp, typeText } from './support/renderApp';

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectButton = (name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen();
const openTwoCoins = () =>
  openCollection(
    ['text', 'year'],
    [
      ['Dime', 1942],
      ['Cent', 1955],
    ],
  );

describe('Collection Editor', () => {
  test('is linked from a collection without fields', async () => {
    await openCollection([]);
    expectText('Add fields first');
    await pressButtons('Edit structure');
    expectButton('Add field');
  });

  test('names the values of a field to delete, and deletes it on Save', async () => {
    await openTwoCoins();
    await pressButtons('Menu', 'Edit structure', 'Delete Field 1');
    expectText('Its 2 values will be removed when you save.');
    await pressButtons('Delete', 'Save');
    expectButton('Item #2');
  });

  test('explains a locked type', async () => {
    await openTwoCoins();
    await pressButtons('Menu', 'Edit structure', /^Field 2/);
    expectText('The type is locked because 2 items have a value in this field.');
  });

  test('names the items of a collection to delete', async () => {
    await openTwoCoins();
    await pressButtons('Menu', 'Edit structure', 'Delete collection');
    expectText(/^2 items will be removed/);
    await pressButtons('Delete');
    expectText('No collections yet');
  });
});

describe('Item Form', () => {
  test('keeps a number’s hidden decimals when another field is edited', async () => {
    await openCollection(['text', 'number'], [['Dime', 2.2685]]);
    await pressButtons('Dime', 'Edit');
    for (const event of ['focus', 'blur']) fireEvent(screen.getByLabelText('Field 2'), event);
    await typeText('Field 1', 'Cent');
    await pressButtons('Save', 'Cent', 'Edit');
    expect(screen.getByLabelText('Field 2')).toHaveDisplayValue('2.2685');
  });

  test('shows how a typed number was read when the input loses focus', async () => {
    await openCollection(['number']);
    await pressButtons('Add item');
    await typeText('Field 1', '1,234');
    fireEvent(screen.getByLabelText('Field 1'), 'blur');
    expect(await screen.findByDisplayValue('1234.00')).toBeOnTheScreen();
  });

  test('points out a repeated title and still saves it', async () => {
    await openTwoCoins();
    await pressButtons('Add item');
    await typeText('Field 1', 'dime!');
    expectText('You may already have this.');
    await pressButtons('Save');
    expectButton('dime!');
  });

  test('shows the library’s own message when access is denied', async () => {
    const { device } = await openCollection(['image']);
    device.photoPicker = { requestPermission: async () => false };
    await pressButtons('Add item', 'Field 1: Gallery');
    expectText('Photo library access is off – enable it in Settings');
  });
});

describe('the item list', () => {
  test('shows an item that was added after a search without matches', async () => {
    await openTwoCoins();
    await typeText('Search 2 items', 'zzz');
    await pressButtons('Add item', 'Save');
    expectButton('Item #3');
  });

  test('offers the filter for a searched year', async () => {
    await openTwoCoins();
    await typeText('Search 2 items', '1942');
    await pressButtons('Field 2: 1942 · 1 item');
    expectText('1 of 2 items');
  });

  test('names the count of a selection to delete', async () => {
    await openTwoCoins();
    await pressButtons('Menu', 'Select items', 'Select all', 'Delete');
    expectText('Delete 2 items?');
    await pressButtons('Delete');
    expectText('No items yet');
  });

  test('leaves hidden items out of the selection', async () => {
    await openTwoCoins();
    await pressButtons('Menu', 'Select items', 'Select all');
    await typeText('Search 2 items', 'dime');
    expectText('1 selected');
  });

  test('gives Item Detail its order for Next', async () => {
    await openTwoCoins();
    await pressButtons('Cent', 'Next item');
    expect(screen.getByRole('heading', { name: 'Dime' })).toBeOnTheScreen();
  });
});

describe('backups', () => {
  const renderWithItems = (count) =>
    renderApp({ seedData: (services) => addCollection(services, ['text'], Array(count).fill(['Dime'])) });

  test.each([
    ['Not yet', 'No backup yet'],
    ['Yes, it is saved', /^Last backup today/],
  ])('the answer "%s" after sharing decides the last backup time', async (answer, expectedStatus) => {
    const { device } = await renderWithItems(1);
    device.sharing = { shareFile: async () => {} };
    await pressButtons('Menu', 'Backup & Restore', 'Back up', answer);
    expectText(expectedStatus);
  });

  test('Home reminds after 25 changed items, until dismissed', async () => {
    await renderWithItems(25);
    expectText('25 changed items are not backed up');
    await pressButtons('Dismiss reminder');
    expect(screen.queryByText('Back up now')).toBeNull();
  });
});
