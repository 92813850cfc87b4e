import { registerRootComponent } from 'expo';
import App from './App';
import { phoneDevice } from './src/device';

phoneDevice.systemUi.keepSplashScreen();
registerRootComponent(() => <App device={phoneDevice} />);
