import { selectItems } from '../../db/items';
import { selectViewItemIds } from '../../db/viewQuery';
import { isPhotoField } from '../../fieldTypes/fieldRoles';
import { UserError } from '../../utils/errors';
import { buildFileName } from '../../utils/fileNames';
import { createJob, processInBatches } from '../../utils/job';
import { writeCsv } from './csvWriter';
import { writeWorkbook } from './workbookWriter';

const FORMATS = {
  csv: { writeFile: writeCsv, mimeType: 'text/csv' },
  xlsx: { writeFile: writeWorkbook, mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
};

export const createExportService = ({ database, storage, getLocalization }) => ({
  /** Writes the items of `view` as "csv" or "xlsx". Returns `{ uri, fileName, mimeType }`. */
  exportView: async (collection, view, format, job = createJob()) => {
    const fields = collection.fields.filter((field) => !isPhotoField(field));
    if (!fields.length) throw new UserError('export.onlyPhotos');
    const localization = getLocalization();
    const { writeFile, mimeType } = FORMATS[format];
    const fileName = buildFileName(collection.name, format);

    const uri = await storage.writeTransferFile(fileName, (output) =>
      database.runExclusive(async (db) => {
        const itemIds = await selectViewItemIds(db, collection, view, localization, job.createPhase(0, 0));
        const forEachBatch = (onItems) =>
          processInBatches(itemIds, job, async (batch) => onItems(await selectItems(db, batch, fields)));
        await writeFile({ ...output, fields, localization, forEachBatch });
      }),
    );
    return { uri, fileName, mimeType };
  },
});
