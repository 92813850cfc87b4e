import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { createNodeDevice } from '../../../dev/node/nodeDevice';
import { phoneDevice } from '../../../src/device';
import { useViewStore } from '../../../src/store/viewStore';
import { createDeviceInterceptor } from '../../support/deviceInterceptor';
import { addCollection, startTestServices } from '../../support/testServices';

beforeEach(() => {
  jest.useFakeTimers();
  useViewStore.getState().clearViews();
});

/** Runs pending timers and promises until the screen is idle. */
export const settleScreen = async () => {
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(200));
};

/**
 * Renders the app with the phone's adapters, over real SQLite and files. `seedData(services)` runs first.
 * Returns the device, its call `interceptor`, and `pressBack` for Android's Back button.
 */
export const renderApp = async ({ seedData, onDeviceCall = null } = {}) => {
  const services = await startTestServices();
  await seedData?.(services);
  await services.closeDatabase();

  const interceptor = createDeviceInterceptor();
  interceptor.onCall = onDeviceCall;
  const backListeners = new Set();
  const addBackListener = (listener) => {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  };
  const device = interceptor.wrapDevice({
    ...phoneDevice,
    ...createNodeDevice(services),
    systemUi: { ...phoneDevice.systemUi, addBackListener },
  });

  render(<App device={device} />);
  await settleScreen();
  const pressBack = async () => {
    act(() => [...backListeners].at(-1)());
    await settleScreen();
  };
  return { device, interceptor, pressBack };
};

/** Renders the app with the collection of addCollection, and opens it. */
export const openCollection = async (fields, rows) => {
  const app = await renderApp({ seedData: (services) => addCollection(services, fields, rows) });
  await pressButtons(/Coins/);
  return app;
};

export const restartApp = async (device) => {
  screen.unmount();
  await settleScreen();
  render(<App device={device} />);
  await settleScreen();
};

/** Presses the topmost button of each name in turn. */
export const pressButtons = async (...names) => {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await settleScreen();
  }
};

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleScreen();
};
