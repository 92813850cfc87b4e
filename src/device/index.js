import { randomUUID } from 'expo-crypto';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { links } from './links';
import { getLocale } from './locale';
import { photoPicker } from './photoPicker';
import { printing } from './printing';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { systemUi } from './systemUi';

/** Everything that the app needs from the phone. */
export const phoneDevice = {
  sqlite,
  files,
  photoPicker,
  imageResizer,
  documents,
  sharing,
  printing,
  links,
  haptics,
  systemUi,
  getLocale,
  datePicker,
  dragListProps: {},
  createUuid: () => randomUUID(),
};
