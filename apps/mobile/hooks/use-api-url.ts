import { useServices } from '@/contexts/services';

/** Turns a path that the server gave, such as a photo's, into a full address. */
export function useApiUrl(): (path: string) => string {
  const { apiUrl } = useServices();
  return (path) => apiUrl + path;
}
