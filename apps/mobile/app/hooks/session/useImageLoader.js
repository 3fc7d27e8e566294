import { useCallback } from 'react';
import { loadImageUri } from '../../services/imageLoader';
import { useServices } from '../useServices';

/** Returns the value of ImageLoaderContext. */
export function useImageLoader() {
  const services = useServices();
  return useCallback((source) => loadImageUri(services, source), [services]);
}
