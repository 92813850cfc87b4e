import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Resolves in the same way whether the user shared or cancelled. */
  shareFile: ({ uri, mimeType, fileName }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
