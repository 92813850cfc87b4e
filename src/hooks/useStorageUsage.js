import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { OVERVIEW_KEY } from './queryKeys';

export const useStorageUsage = () => {
  const { storage } = useServices();
  return useQuery({
    queryKey: [...OVERVIEW_KEY, 'storageUsage'],
    queryFn: async () => ({ ...(await storage.measurePhotos()), databaseByteCount: await storage.measureDatabase() }),
  });
};
