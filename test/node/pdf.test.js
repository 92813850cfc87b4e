import fs from 'node:fs';
import { createJob } from '../../src/utils/job';
import { importFile } from '../support/importHelpers';
import { addCollection, OLDEST_FIRST, startTestServices, startWithCollection } from '../support/testServices';

// The Node device writes the document's HTML in place of a PDF. The browser tests render it.

const createPdf = ({ services, collection }, options, view, job) =>
  services.pdf.createPdf(
    collection,
    { ...OLDEST_FIRST, ...view },
    { layout: 'table', fields: collection.fields.filter(({ type }) => type !== 'image'), totalFields: [], ...options },
    job,
  );

const renderHtml = async (...args) => fs.readFileSync((await createPdf(...args)).uri, 'utf8');

test.each(['table', 'catalogue'])(
  'the %s layout keeps markup in names, labels, units and values as text',
  async (layout) => {
    const markup = '</style><i>';
    const services = await startTestServices();
    const data = await addCollection(
      services,
      [
        { type: 'text', label: markup },
        { type: 'number', options: { unit: markup } },
      ],
      [[markup, 1]],
      markup,
    );
    const html = await renderHtml({ services, ...data }, { layout, totalFields: [data.fields[1]] }, { search: '<i>' });
    expect(html).toContain('&lt;/style&gt;&lt;i&gt;');
    expect(html).not.toContain('<i>');
  },
);

test('the file is named after the collection, without path characters', async () => {
  const services = await startTestServices();
  expect(
    (await createPdf({ services, ...(await addCollection(services, ['text'], [['A']], '../Münzen: 1/2')) })).fileName,
  ).toBe('Münzen 1 2.pdf');
});

test('a searched list names its share and the search', async () => {
  const html = await renderHtml(await startWithCollection(['text'], [['Dime'], ['Cent']]), {}, { search: 'dim' });
  expect(html).toContain('1 of 2 items · Search: “dim”');
});

test('a total is exact and says how many items have no value', async () => {
  const data = await startWithCollection(['number'], [[0.1], [0.2], [null]]);
  expect(await renderHtml(data, { totalFields: data.fields })).toMatch(/<b>0\.30<\/b>.*1 item has no value/);
});

test.each([
  ['en-US', 2, '612pt 792pt'],
  ['de-DE', 2, '595pt 842pt'],
  ['de-DE', 14, '842pt 595pt'],
])('in %s, %d columns are printed on %s', async (locale, columnCount, expectedSize) => {
  const data = await startWithCollection(Array(columnCount).fill('text'), [Array(columnCount).fill('Vereinsthaler')], {
    locale,
  });
  expect(await renderHtml(data)).toContain(`size: ${expectedSize}`);
});

test.each([
  ['table', 1],
  ['catalogue', 2],
])('the %s layout embeds %d of an item’s two photos', async (layout, expectedCount) => {
  const html = await renderHtml(await startWithCollection(['image', 'image'], [['front', 'back']]), {
    layout,
    includePhotos: true,
  });
  expect(html.match(/src="data:image\/jpeg;base64,/g)).toHaveLength(expectedCount);
});

test('more than 20,000 items are refused', async () => {
  const services = await startTestServices();
  const { collection } = await importFile(services, `Name\n${'A\n'.repeat(20_001)}`);
  await expect(createPdf({ services, collection })).rejects.toThrow('pdf.tooManyItems');
});

test('Cancel ends the job while the renderer is still busy', async () => {
  const data = await startWithCollection(['text'], [['A']]);
  const controller = new AbortController();
  let finishRendering;
  data.services.device.printing.createPdf = () => {
    controller.abort();
    return new Promise((resolve) => (finishRendering = resolve));
  };
  await expect(createPdf(data, {}, {}, createJob({ signal: controller.signal }))).rejects.toThrow('aborted');
  finishRendering();
});
