import { MAX_CSV_BYTES, MEGABYTE } from '../../constants/limits';
import { UserError } from '../../utils/errors';
import { createJob } from '../../utils/job';
import { writeStructure } from '../structureWriter';
import { readCsvRows } from './csvReader';
import { proposePlan } from './importPlan';
import { previewImport } from './importPreview';
import { buildImportStructure } from './importStructure';
import { writeRows } from './rowWriter';
import { buildTable } from './tableBuilder';
import { decodeTableText } from './textDecoder';
import { isWorkbook, readWorkbookRows } from './workbookReader';

const readRows = async (bytes, { encoding, sheetName }, job) => {
  if (isWorkbook(bytes)) return readWorkbookRows(bytes, sheetName, job);
  const { text, question } = decodeTableText(bytes, encoding);
  return question ? { question } : { rows: await readCsvRows(text, job) };
};

/**
 * An import is one state object, which each step returns extended:
 * `{ file, collection, answers }`, then `table` and `plan`, then `mappings`. A `question` means that a step needs one
 * more of `answers`: encoding, sheetName, decimalMark or dateOrder. `collection` is undefined for a new one.
 */
export const createImportService = ({ device, database, getLocalization }) => {
  const readTable = async ({ file, collection, answers }, job) => {
    const byteCount = await device.files.getFileSize(file.uri);
    if (byteCount > MAX_CSV_BYTES)
      throw new UserError('import.errors.fileTooLarge', { size: MAX_CSV_BYTES / MEGABYTE });
    const { question, ...sheet } = await readRows(
      await device.files.readBytes(file.uri),
      answers,
      job.createPhase(0, 0.4),
    );
    if (question) return { question };
    const { t } = getLocalization();
    const table = await buildTable(
      { ...sheet, answers, fields: collection?.fields ?? [], t },
      job.createPhase(0.4, 0.6),
    );
    const plan = await proposePlan({ table, fileName: file.name, collection, t }, job.createPhase(0.6, 1));
    return { table, plan };
  };

  return {
    /** Reads the file unless `state` has its table, and previews `state.plan`. Writes nothing. */
    prepareImport: async ({ file, collection, answers = {}, table, plan }, job = createJob()) => {
      const source = table ? { table, plan } : await readTable({ file, collection, answers }, job.createPhase(0, 0.7));
      const state = { file, collection, answers, ...source };
      if (state.question) return state;
      return {
        ...state,
        ...(await previewImport({ ...state, localization: getLocalization() }, job.createPhase(0.7, 1))),
      };
    },

    /** Writes a prepared import in one transaction. Returns `{ collectionId, addedCount, skippedCount }`. */
    commitImport: (state, job = createJob()) =>
      database.runTransaction(async (db) => {
        const { createUuid } = device;
        const localization = getLocalization();
        const { rows } = state.table;
        const { structure, targets } = buildImportStructure(state, { createUuid, t: localization.t });
        const { collection } = await writeStructure(db, structure, createUuid, job);
        const comparableFields = state.plan.skipExisting ? state.collection.fields : [];
        const addedCount = await writeRows(
          db,
          { collection, rows, targets, comparableFields, localization, createUuid },
          job,
        );
        return { collectionId: collection.id, addedCount, skippedCount: rows.length - addedCount };
      }),
  };
};
