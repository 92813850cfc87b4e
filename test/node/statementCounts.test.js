import path from 'node:path';
import { writeCatalogue } from '../../bench/support/catalogueGenerator';
import { DEFAULT_VIEW } from '../../src/services/views/viewModel';
import { createDeviceInterceptor } from '../support/deviceInterceptor';
import { createTestDirectory, restoreFile, startTestServices } from '../support/testServices';

// Every statement crosses to native code, so their number must not grow with the items or the fields.

const startWithCatalogue = async (itemCount) => {
  const uri = path.join(createTestDirectory(), 'catalogue.json');
  writeCatalogue(uri, { itemCount });
  const interceptor = createDeviceInterceptor();
  const services = await startTestServices({ wrapDevice: interceptor.wrapDevice });

  const countStatements = async (action) => {
    let count = 0;
    interceptor.onCall = (name) => (count += Number(name.endsWith('Async')));
    await action();
    return count;
  };
  const restoreCount = await countStatements(() => restoreFile(services, uri));
  const [collection] = await services.collections.listCollections();
  return { services, collection, countStatements, restoreCount };
};

test.each([
  ['opening', ''],
  ['searching', 'mountain the'],
])('%s takes at most 3 statements', async (description, search) => {
  const { services, collection, countStatements } = await startWithCatalogue(300);
  const loadList = async () =>
    services.items.getItems(
      await services.search.findItemIds(collection, { ...DEFAULT_VIEW, search }),
      collection.fields,
    );
  expect(await countStatements(loadList)).toBeLessThanOrEqual(3);
});

test('saving an item of 15 fields takes at most 14 statements', async () => {
  const { services, collection, countStatements } = await startWithCatalogue(300);
  const [{ values }] = await services.items.getItems([1], collection.fields);
  expect(await countStatements(() => services.items.saveItem(collection, { values }))).toBeLessThanOrEqual(14);
});

test('restoring 2,000 items takes at most 70 statements', async () => {
  expect((await startWithCatalogue(2000)).restoreCount).toBeLessThanOrEqual(70);
});
