import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';

const ServicesContext = createContext(null);

// Data changes only through this app's own writes, which invalidate what they affect. The default network mode
// would pause every query while the phone is offline.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });

export const ServicesProvider = ({ device, services, children }) => {
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(() => ({ device, services }), [device, services]);
  return (
    <ServicesContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};

export const useServices = () => useContext(ServicesContext).services;

export const useDevice = () => useContext(ServicesContext).device;
