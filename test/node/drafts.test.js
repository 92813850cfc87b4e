import { createDraftAutosave } from '../../src/services/draftAutosave';
import {
  addPhoto,
  listPhotoContents,
  restartServices,
  restoreFile,
  startWithCollection,
  writeTestFile,
} from '../support/testServices';

const startWithDraft = async () => {
  const { services, collection, fields } = await startWithCollection(['text', 'image', 'date']);
  const inputs = {
    [fields[0].id]: 'Fern',
    [fields[1].id]: await addPhoto(services, 'leaf'),
    [fields[2].id]: '03/04/2021',
  };
  await services.drafts.saveDraft({ collection, inputs });
  return { services, collection, fields, inputs };
};

test('a draft and its photo survive a restart', async () => {
  const { services, inputs } = await startWithDraft();
  const restarted = await restartServices(services);
  expect((await restarted.drafts.recoverDraft()).inputs).toEqual(inputs);
  expect(listPhotoContents(restarted)).toEqual(['leaf']);
});

test('a draft loses the fields that have gone', async () => {
  const { services, collection, fields } = await startWithDraft();
  await services.collections.saveCollection({ ...collection, fields: [fields[0]] });
  expect((await services.drafts.recoverDraft()).inputs).toEqual({ [fields[0].id]: 'Fern' });
});

test('a date in a draft keeps its meaning under a new locale', async () => {
  const { services, fields } = await startWithDraft();
  const restarted = await restartServices(services, { locale: 'de-DE' });
  expect((await restarted.drafts.recoverDraft()).inputs[fields[2].id]).toBe('04.03.2021');
});

test('a pending camera result joins the draft', async () => {
  const { services, collection, fields } = await startWithCollection(['image']);
  await services.drafts.saveDraft({ collection, inputs: {}, pendingPhotoField: fields[0] });
  const photoPicker = { getPendingImage: async () => writeTestFile('pending') };
  const restarted = await restartServices(services, { wrapDevice: (device) => ({ ...device, photoPicker }) });
  expect((await restarted.drafts.recoverDraft()).inputs[fields[0].id]).toMatch(/\.jpg$/);
  expect(listPhotoContents(restarted)).toEqual(['pending']);
});

test('an autosave while the camera is open keeps the pending field', async () => {
  const saveDraft = jest.fn(async () => {});
  const autosave = createDraftAutosave({ saveDraft }, () => ({}));
  await autosave.writeImmediately({ uuid: 'front' });
  await autosave.scheduleWrite();
  expect(saveDraft).toHaveBeenNthCalledWith(2, { pendingPhotoField: { uuid: 'front' } });
});

test('discarding a draft deletes its photo', async () => {
  const { services } = await startWithDraft();
  await services.drafts.discardDraft();
  expect(listPhotoContents(services)).toEqual([]);
});

test('saving the item removes the draft', async () => {
  const { services, collection } = await startWithDraft();
  await services.items.saveItem(collection, { values: {} });
  expect(await services.drafts.recoverDraft()).toBeNull();
});

test('restoring over its collection removes the draft', async () => {
  const { services } = await startWithDraft();
  await restoreFile(services, (await services.backup.createBackup()).uri, 'merge');
  expect(await services.drafts.recoverDraft()).toBeNull();
});
