// Converts between backups and spreadsheets with the app's own services. docs/formats.md describes the options.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import maxBy from 'lodash/maxBy';
import { startServices } from '../../src/services';
import { describeQuestion, listColumnNotices, listRowNotices } from '../../src/services/spreadsheet/importNotices';
import { DEFAULT_VIEW } from '../../src/services/views/viewModel';
import { describeError, UserError } from '../../src/utils/errors';
import { createNodeDevice, createTemporaryDirectory, removeDirectory } from '../node/nodeDevice';

const EXIT_CODES = { written: 0, refused: 1, unanswered: 2 };
const DECIMAL_MARKS = { point: '.', comma: ',' };
const USAGE = `Usage: npm run -s convert -- IN OUT.json|OUT.csv|OUT.xlsx [--locale TAG] [--encoding NAME]
  [--date-order dmy|mdy] [--decimal point|comma] [--sheet NAME]`;

const getExtension = (filePath) => path.extname(filePath).slice(1).toLowerCase();

const parseCommandLine = () => {
  const names = ['locale', 'encoding', 'date-order', 'decimal', 'sheet'];
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])),
  });
  const isValid =
    positionals.length === 2 &&
    ['json', 'csv', 'xlsx'].includes(getExtension(positionals[1])) &&
    [undefined, 'dmy', 'mdy'].includes(values['date-order']) &&
    [undefined, 'point', 'comma'].includes(values.decimal);
  if (!isValid) throw new Error(USAGE);

  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  const [inputPath, outputPath] = positionals.map((filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath));
  fs.accessSync(inputPath);
  const answers = {
    encoding: values.encoding,
    sheetName: values.sheet,
    dateOrder: values['date-order'],
    decimalMark: DECIMAL_MARKS[values.decimal],
  };
  return { inputPath, outputPath, locale: values.locale, answers };
};

const restoreBackup = async (services, inputPath, t) => {
  const staged = await services.restore.stageBackup(inputPath);
  if (staged.missingPhotoCount) console.error(t('restore.missingPhotos', { count: staged.missingPhotoCount }));
  await services.restore.restoreAll(staged, 'replace');
};

/** Returns the question that no option answers, if there is one. */
const importSpreadsheet = async (services, inputPath, t, answers) => {
  const state = await services.spreadsheetImport.prepareImport({
    file: { uri: inputPath, name: path.basename(inputPath) },
    answers,
  });
  if (state.question) return describeQuestion(state.question, t);
  for (const notice of listRowNotices(state.table, t)) console.error(notice);
  for (const mapping of state.mappings) {
    for (const notice of listColumnNotices(mapping, t)) console.error(`${mapping.field.label}: ${notice}`);
  }
  await services.spreadsheetImport.commitImport(state);
  return null;
};

const createOutputFile = async (services, format) => {
  if (format === 'json') return services.backup.createBackup();
  const collections = await services.collections.listCollections();
  const collection = maxBy(collections, 'itemCount');
  if (!collection) throw new Error('The backup holds no collection to export.');
  if (collections.length > 1)
    console.error(`A spreadsheet holds one collection. Writing the largest, "${collection.name}".`);
  return services.spreadsheetExport.exportView(
    collection,
    { ...DEFAULT_VIEW, sort: { fieldUuid: null, direction: 'asc' } },
    format,
  );
};

const convertFile = async (services, { inputPath, outputPath, answers }) => {
  const { t } = services.preferences.getLocalization();
  try {
    const loadInput = getExtension(inputPath) === 'json' ? restoreBackup : importSpreadsheet;
    const question = await loadInput(services, inputPath, t, answers);
    if (question) {
      console.error(
        [
          question.title,
          question.message,
          ...question.choices.map(({ value, reading, caption }) => `  ${value} (${caption}): ${reading}`),
        ].join('\n'),
      );
      return EXIT_CODES.unanswered;
    }
    fs.copyFileSync((await createOutputFile(services, getExtension(outputPath))).uri, outputPath);
    return EXIT_CODES.written;
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    const { title, message } = describeError(error, t, t('import.failed'));
    console.error(`${title}\n${message}`);
    return EXIT_CODES.refused;
  }
};

const runCommand = async () => {
  const options = parseCommandLine();
  const rootDirectory = createTemporaryDirectory();
  try {
    const services = await startServices(createNodeDevice({ rootDirectory, locale: options.locale }));
    process.exitCode = await convertFile(services, options).finally(services.closeDatabase);
  } finally {
    removeDirectory(rootDirectory);
  }
};

runCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = EXIT_CODES.refused;
});
