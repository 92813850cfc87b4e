import throttle from 'lodash/throttle';
import { ignoreError } from '../utils/errors';

const AUTOSAVE_INTERVAL_MS = 400;

/** Throttles the writes of `getDraft()`. A failed write is ignored, since the open form still holds the input. */
export const createDraftAutosave = (drafts, getDraft) => {
  let isStopped = false;
  // Kept across writes: opening the camera blurs an input, which can schedule another write.
  let pendingPhotoField;

  const writeDraft = async () => {
    if (!isStopped) await drafts.saveDraft({ ...getDraft(), pendingPhotoField }).catch(ignoreError);
  };
  const scheduleWrite = throttle(writeDraft, AUTOSAVE_INTERVAL_MS);

  return {
    scheduleWrite,
    flushWrite: scheduleWrite.flush,

    /** `photoField` is the field that the camera or gallery is about to fill, if any. */
    writeImmediately: (photoField) => {
      pendingPhotoField = photoField;
      scheduleWrite.cancel();
      return writeDraft();
    },

    /** Runs `saveItem`, which deletes the draft. No write follows it, unless it fails. */
    stopAfter: async (saveItem) => {
      isStopped = true;
      try {
        await saveItem();
      } catch (error) {
        isStopped = false;
        scheduleWrite();
        throw error;
      }
    },

    discardDraft: () => {
      isStopped = true;
      return drafts.discardDraft().catch(ignoreError);
    },
  };
};
