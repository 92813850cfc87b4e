// The browser entry point. `?sample` loads sample collections; `?deny=camera` and `?deny=photos` refuse a permission.
import { registerRootComponent } from 'expo';
import App from '../App';
import { createBrowserDevice } from './browser/browserDevice';
import { emulatePhoneInput } from './browser/phoneInput';
import { acquireTabLock, showOtherTabNotice } from './browser/tabLock';
import { loadSampleCollections } from './sample/sampleLoader';

const startApp = async () => {
  if (!(await acquireTabLock())) {
    showOtherTabNotice();
    return;
  }
  const searchParams = new URLSearchParams(window.location.search);
  const device = await createBrowserDevice({ deniedPermissions: searchParams.getAll('deny') });
  if (searchParams.has('sample')) await loadSampleCollections(device);
  emulatePhoneInput();
  registerRootComponent(() => <App device={device} />);
};

startApp();
