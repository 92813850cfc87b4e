import mapValues from 'lodash/mapValues';

const SYNCHRONOUS_CALLS = ['getUri', 'getDisplayUri'];
const HANDLE_FACTORIES = ['openConnection', 'openReader', 'openWriter'];

const interceptCalls = (target, onCall) =>
  mapValues(target, (original, name) => {
    if (SYNCHRONOUS_CALLS.includes(name)) return original;
    return async (...args) => {
      onCall(name, args);
      const result = await original(...args);
      return HANDLE_FACTORIES.includes(name) ? interceptCalls(result, onCall) : result;
    };
  });

/** Once `interceptor.onCall` is set, it runs before every database and file call, and can throw to fail that call. */
export const createDeviceInterceptor = () => {
  const interceptor = {
    onCall: null,
    wrapDevice: (device) => {
      const onCall = (name, args) => interceptor.onCall?.(name, args);
      return { ...device, sqlite: interceptCalls(device.sqlite, onCall), files: interceptCalls(device.files, onCall) };
    },
  };
  return interceptor;
};
