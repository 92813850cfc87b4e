import range from 'lodash/range';
import { extractText } from 'unpdf';
import { expect, test } from './support/fixtures';
import { openWithCoins } from './support/testData';

/** Prints the shared document to a real PDF with Chromium, and returns the text of each page. */
const readSharedPdf = async (page) => {
  const html = await page.getByRole('dialog', { name: 'Coins.pdf' }).locator('iframe').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const { text } = await extractText(new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })));
  await printPage.close();
  return text;
};

const createPdf = async (app, types, rows) => {
  await openWithCoins(app, types, rows);
  await app.chooseMenuEntry('Export PDF');
  await app.tapButton('Create PDF');
};

test('acceptance 6: grades 5, 4 and 3 average 4.0, with one bar each', async ({ app }) => {
  await openWithCoins(app, { Grade: 'rating' }, [[5], [4], [3]]);
  await app.chooseMenuEntry('Statistics');
  await expect(app.getControl('group', 'Grade')).toContainText('Average4.0');
  for (const [index, count] of ['0 items', '0 items', '1 item', '1 item', '1 item'].entries()) {
    await expect(app.getButton(`${index + 1} of 5 stars: ${count}`)).toBeVisible();
  }
});

test('acceptance 9: the PDF of 12 items holds a 12-row table', async ({ app, page }) => {
  await createPdf(
    app,
    { Name: 'text', Year: 'year' },
    range(12).map((index) => [`Taler ${index}`, 1900 + index]),
  );
  const [text] = await readSharedPdf(page);
  expect(text).toMatch(/Coins\n\w+ \d+, \d{4} · 12 items/);
  expect(text.match(/^\d+ Taler .*$/gm)).toEqual(
    range(12).map((index) => `${index + 1} Taler ${11 - index} ${1911 - index}`),
  );
});

test('600 items warn first, then flow across numbered pages that each have the header', async ({ app, page }) => {
  await createPdf(
    app,
    { Name: 'text' },
    range(600).map((index) => [`Taler ${index}`]),
  );
  await expect(app.getText('This may be slow')).toBeVisible();
  await app.tapButton('Continue');
  const pages = await readSharedPdf(page);
  expect(pages.join('\n').match(/Taler \d+/g)).toHaveLength(600);
  for (const [index, text] of pages.entries()) {
    expect(text).toContain('# Name');
    expect(text).toContain(`${index + 1} / ${pages.length}`);
  }
});

test('20 columns and a note of several pages lose no value', async ({ app, page }) => {
  const types = Object.fromEntries(range(20).map((index) => [`Field ${index}`, index < 19 ? 'text' : 'multiline']));
  const words = range(4000).map((index) => `word${index}`);
  await createPdf(app, types, [[...words.slice(0, 19), words.slice(19).join(' ')]]);
  expect((await readSharedPdf(page)).join(' ').match(/word\d+/g)).toEqual(words);
});
