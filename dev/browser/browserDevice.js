import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { imageResizer } from '../../src/device/imageResizer';
import { getLocale } from '../../src/device/locale';
import { photoPicker } from '../../src/device/photoPicker';
import { sqlite } from '../../src/device/sqlite';
import BrowserCalendar from './BrowserCalendar';
import { createBrowserFiles } from './browserFiles';
import { addBackListener, dragListProps } from './phoneInput';
import { showPrintPreview } from './printPreview';

const PERMISSION_NAMES = { camera: 'camera', library: 'photos' };

// Every screen has the same address, so a reload starts at Home like a launch does. Back still works through history.
const linking = {
  prefixes: [],
  getPathFromState: () => `/${window.location.search}`,
  getStateFromPath: () => undefined,
};

/** Returns the number of bytes downloaded. */
const downloadFile = async (files, uri) => {
  // A copy in memory, since the app may delete the stored file before the download has read it.
  const blob = new Blob([await files.readBytes(uri)]);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = uri.split('/').at(-1);
  link.click();
  return blob.size;
};

/** The phone's adapters where they work in a browser, and stand-ins for the rest. */
export const createBrowserDevice = async ({ deniedPermissions }) => {
  const files = await createBrowserFiles();

  return {
    sqlite,
    files,
    imageResizer,
    getLocale,
    dragListProps,
    linking,
    createUuid: () => randomUUID(),
    photoPicker: {
      ...photoPicker,
      requestPermission: async (source) => !deniedPermissions.includes(PERMISSION_NAMES[source]),
    },
    documents: {
      pickFile: async () => {
        const { canceled, assets } = await getDocumentAsync({ base64: false });
        return canceled ? null : { uri: assets[0].uri, name: assets[0].name };
      },
      pickDirectory: async () => ({ receiveFile: (uri) => downloadFile(files, uri) }),
    },
    printing: { createPdf: async (printJob) => URL.createObjectURL(new Blob([JSON.stringify(printJob)])) },
    sharing: {
      shareFile: async ({ uri, mimeType, fileName }) =>
        mimeType === 'application/pdf'
          ? showPrintPreview(JSON.parse(await (await files.readBlob(uri)).text()), fileName)
          : downloadFile(files, uri),
    },
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openAppSettings: async () =>
        window.alert('On a phone this opens the system settings. Here, remove ?deny from the address.'),
    },
    haptics: { playImpact: () => {} },
    datePicker: { InlineCalendar: BrowserCalendar },
    systemUi: {
      addBackListener,
      hideSplashScreen: () => {},
      setColorScheme: (scheme) => document.documentElement.style.setProperty('color-scheme', scheme ?? 'light dark'),
      setBackgroundColor: (color) => document.body.style.setProperty('background', color),
    },
  };
};
