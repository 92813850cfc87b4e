import { openDatabase } from '../db/connection';
import { ignoreError } from '../utils/errors';
import { createBackupService } from './backup/backupService';
import { createRestoreService } from './backup/restoreService';
import { createBulkEditService } from './bulkEditService';
import { createCollectionService } from './collectionService';
import { createDraftService } from './draftService';
import { createItemService } from './itemService';
import { createPdfService } from './pdf/pdfService';
import { createPhotoService } from './photoService';
import { createPreferenceService } from './preferenceService';
import { createSearchService } from './searchService';
import { createExportService } from './spreadsheet/exportService';
import { createImportService } from './spreadsheet/importService';
import { createStatisticsService } from './statisticsService';
import { createStorageService } from './storageService';
import { createViewService } from './views/viewService';

const createServices = async (device, database) => {
  const preferences = await createPreferenceService({ device, database });
  const photos = createPhotoService({ device, database });
  const { getLocalization } = preferences;
  const storage = await createStorageService({ device, database, photos, getLocalization });
  const dependencies = { device, database, photos, storage, getLocalization };

  return {
    preferences,
    photos,
    storage,
    collections: createCollectionService(dependencies),
    items: createItemService(dependencies),
    bulkEdit: createBulkEditService(dependencies),
    drafts: createDraftService(dependencies),
    search: createSearchService(dependencies),
    views: createViewService(dependencies),
    statistics: createStatisticsService(dependencies),
    pdf: createPdfService(dependencies),
    backup: createBackupService(dependencies),
    restore: createRestoreService(dependencies),
    spreadsheetImport: createImportService(dependencies),
    spreadsheetExport: createExportService(dependencies),
    closeDatabase: database.closeConnection,
  };
};

/** Opens the database of `device` and returns every service. A failed start leaves no connection open. */
export const startServices = async (device) => {
  const database = await openDatabase(device.sqlite);
  try {
    return await createServices(device, database);
  } catch (error) {
    await database.closeConnection().catch(ignoreError);
    throw error;
  }
};
