import Big from 'big.js';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { MAX_PDF_ITEM_COUNT, MAX_PDF_PHOTO_COUNT } from '../../constants/limits';
import { selectItems } from '../../db/items';
import { selectViewItemIds } from '../../db/viewQuery';
import { getPhotoNames, isPhotoField } from '../../fieldTypes/fieldRoles';
import { formatValue } from '../../fieldTypes/values';
import { UserError } from '../../utils/errors';
import { buildFileName } from '../../utils/fileNames';
import { createJob, processInBatches } from '../../utils/job';
import { renderDocument } from './documentHtml';
import { createPdfRenderer } from './pdfRenderer';

const PHOTO_SIDES = { table: { min: 100, max: 160 }, catalogue: { min: 130, max: 480 } };
// All photos of one document share this many pixels, which keeps its HTML under about 40 MB.
const PIXEL_BUDGET = 100_000_000;

const calculateTotal = (field, items, localization) => {
  const values = items.filter((item) => field.id in item.values).map((item) => item.values[field.id]);
  const sum = values.reduce((total, value) => total.plus(value), new Big(0));
  return { field, text: formatValue(sum.toNumber(), field, localization), emptyCount: items.length - values.length };
};

export const createPdfService = ({ device, database, photos, storage, getLocalization }) => {
  const renderPdf = createPdfRenderer(device.printing);

  const loadItems = (collection, view, fields, job) =>
    database.runExclusive(async (db) => {
      const itemIds = await selectViewItemIds(db, collection, view, getLocalization(), job.createPhase(0, 0));
      if (itemIds.length > MAX_PDF_ITEM_COUNT) throw new UserError('pdf.tooManyItems');
      const items = [];
      await processInBatches(itemIds, job, async (batch) => items.push(...(await selectItems(db, batch, fields))));
      return items;
    });

  /** Sets `photoDataUris` on each item, one photo at a time. Returns the number of photos that could not be read. */
  const embedPhotos = async (items, photoFields, layout, job) => {
    const photoCount = sumBy(items, (item) => getPhotoNames(item.values, photoFields).length);
    if (photoCount > MAX_PDF_PHOTO_COUNT) throw new UserError('pdf.tooManyPhotos');
    const maxSide = clamp(
      Math.round(Math.sqrt(PIXEL_BUDGET / photoCount)),
      PHOTO_SIDES[layout].min,
      PHOTO_SIDES[layout].max,
    );

    for (const [index, item] of items.entries()) {
      item.photoDataUris = [];
      for (const fileName of getPhotoNames(item.values, photoFields)) {
        await job.reportProgress(index / items.length);
        const dataUri = await photos.createThumbnailDataUri(fileName, maxSide).catch(() => null);
        if (dataUri) item.photoDataUris.push(dataUri);
      }
    }
    return photoCount - sumBy(items, (item) => item.photoDataUris.length);
  };

  return {
    /**
     * Renders the items of `view`, and returns `{ uri, fileName, mimeType, missingPhotoCount }`.
     * `layout` is "table" or "catalogue". `fields` and `totalFields` are elements of `collection.fields`.
     */
    createPdf: async (collection, view, { layout, fields, totalFields, includePhotos }, job = createJob()) => {
      const localization = getLocalization();
      const availablePhotoFields = includePhotos ? collection.fields.filter(isPhotoField) : [];
      const photoFields = layout === 'table' ? availablePhotoFields.slice(0, 1) : availablePhotoFields;

      const items = await loadItems(
        collection,
        view,
        uniq([...fields, ...totalFields, ...photoFields]),
        job.createPhase(0, 0.1),
      );
      const missingPhotoCount = await embedPhotos(items, photoFields, layout, job.createPhase(0.1, 0.7));
      const report = {
        collection,
        view,
        layout,
        fields,
        items,
        localization,
        totals: totalFields.map((field) => calculateTotal(field, items, localization)),
        hasThumbnails: items.some((item) => item.photoDataUris.length > 0),
        regionCode: device.getLocale().regionCode,
      };
      const { html, page } = await renderDocument(report, job.createPhase(0.7, 0.8));

      const renderedUri = await job.raceCancellation(renderPdf(html, page));
      const fileName = buildFileName(collection.name, 'pdf');
      const uri = await storage.prepareTransferUri(fileName);
      await device.files.moveFile(renderedUri, uri);
      return { uri, fileName, mimeType: 'application/pdf', missingPhotoCount };
    },
  };
};
