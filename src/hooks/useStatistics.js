import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { buildQueryKey } from './queryKeys';

export const useStatistics = (collection, view) => {
  const { statistics } = useServices();
  return useQuery({
    queryKey: buildQueryKey(collection, 'statistics', view.search, view.filters),
    queryFn: ({ signal }) => statistics.getStatistics(collection, view, signal),
    structuralSharing: false,
  });
};
