import { truncateText } from './text';

// 50 code points stay under the 255-byte limit of file systems in any script.
const MAX_BASE_NAME_LENGTH = 50;

/** Builds a file name from user text that is valid on phones, Windows and FAT drives. */
export const buildFileName = (text, extension) => {
  const baseName = truncateText(text.replace(/[\u0000-\u001f/\\:*?"<>|%#^`[\]{}\s]+/g, ' '), MAX_BASE_NAME_LENGTH);
  return `${baseName.replace(/^[. ]+|[. ]+$/g, '') || 'curiary'}.${extension}`;
};

export const stripExtension = (fileName) => fileName.replace(/\.[^.]*$/, '');
