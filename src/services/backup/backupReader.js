import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import isNil from 'lodash/isNil';
import isPlainObject from 'lodash/isPlainObject';
import { InvalidBackupError } from '../../utils/errors';
import { BACKUP_FORMAT, BACKUP_SCHEMA_VERSION, PHOTO_SECTION, RECORD_SECTIONS } from './backupFormat';
import { RECORD_PARSERS } from './recordParsers';
import { createSectionParser } from './sectionParser';

const CHUNK_BYTES = 512 * 1024;

const createEmptyBatch = () => ({ collections: [], fields: [], items: [], values: [], images: [] });

const checkMember = (name, value) => {
  if (name === 'format' && value !== BACKUP_FORMAT) throw new InvalidBackupError('restore.causes.wrongFormat');
  if (name === 'schemaVersion') {
    if (value > BACKUP_SCHEMA_VERSION) throw new InvalidBackupError('restore.causes.newerVersion');
    if (value !== BACKUP_SCHEMA_VERSION)
      throw new InvalidBackupError('restore.causes.missingSection', { section: name });
  }
};

const checkSections = (members) => {
  const missingSection = RECORD_SECTIONS.find((name) => !Array.isArray(members.get(name)));
  if (missingSection) throw new InvalidBackupError('restore.causes.missingSection', { section: missingSection });
  const photoSection = members.get(PHOTO_SECTION);
  if (!isNil(photoSection) && !isPlainObject(photoSection))
    throw new InvalidBackupError('restore.causes.missingSection', { section: PHOTO_SECTION });
};

/** Calls `onText(text, byteOffset)` for each decoded chunk of the file. */
const readTextChunks = async (files, uri, onText) => {
  const { readBytes, closeFile } = await files.openReader(uri);
  try {
    let decoder;
    let byteOffset = 0;
    for (let bytes = await readBytes(CHUNK_BYTES); bytes.length; bytes = await readBytes(CHUNK_BYTES)) {
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
      byteOffset += bytes.length;
      await onText(decodeChunk(decoder, bytes), byteOffset);
    }
  } finally {
    await closeFile();
  }
};

const decodeChunk = (decoder, bytes) => {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new InvalidBackupError('restore.causes.notUnicode');
  }
};

/**
 * Streams the backup at `uri`, and awaits `onBatch({ collections, fields, items, values, images })` with the records
 * that each chunk completed. Returns the backup's `exportedAt`, or null. Throws InvalidBackupError.
 */
export const readBackup = async (files, uri, onBatch, job) => {
  const byteCount = await files.getFileSize(uri);
  if (!byteCount) throw new InvalidBackupError('restore.causes.empty');

  const members = new Map();
  let batch = createEmptyBatch();
  // Held back until `format` and `schemaVersion` are read: either of them is the more useful cause.
  let recordError = null;

  const parser = createSectionParser({
    onMember: (name, value) => {
      checkMember(name, value);
      members.set(name, value);
    },
    onElement: (section, record, key = '') => {
      if (recordError || !RECORD_PARSERS.has(section)) return;
      try {
        batch[section].push(RECORD_PARSERS.get(section)(record, key));
      } catch (error) {
        recordError = error;
      }
    },
  });

  await readTextChunks(files, uri, async (text, byteOffset) => {
    parser.parseChunk(text);
    if (recordError && members.has('format') && members.has('schemaVersion')) throw recordError;
    await onBatch(batch);
    batch = createEmptyBatch();
    await job.reportProgress(byteOffset / byteCount);
  });
  parser.finishParsing();

  for (const name of ['format', 'schemaVersion']) checkMember(name, members.get(name));
  checkSections(members);
  if (recordError) throw recordError;
  const exportedAt = members.get('exportedAt');
  return Number.isNaN(Date.parse(exportedAt)) ? null : exportedAt;
};
