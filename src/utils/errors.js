/** A failure with a message for the user. `message` is a translation key and `params` its interpolation values. */
export class UserError extends Error {
  constructor(messageKey, params = {}) {
    super(messageKey);
    this.name = 'UserError';
    this.params = params;
  }
}

/** A UserError that is shown as the second line under "This file is not a valid backup". */
export class InvalidBackupError extends UserError {
  titleKey = 'restore.invalid';
}

export class CancellationError extends Error {
  name = 'CancellationError';
}

/** Returns `{ title, message }` in the user's language. `fallbackTitle` names the action that failed. */
export const describeError = (error, t, fallbackTitle = t('errors.title')) => {
  if (error instanceof UserError) {
    return { title: error.titleKey ? t(error.titleKey) : fallbackTitle, message: t(error.message, error.params) };
  }
  return { title: fallbackTitle, message: t('errors.unexpected') };
};

/** Rejection handler for best-effort work, such as deleting a file that the start-up sweep would also delete. */
export const ignoreError = () => {};
