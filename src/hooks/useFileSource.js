import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '@/services/ServicesContext';
import { selectToken } from '@/store/session/sessionSlice';

/**
 * Returns the stable `{uri, headers}` from which an image or a player loads a stored file.
 * `fileName` ends the URL, for a player that needs an extension.
 */
export function useFileSource(fileId, fileName) {
  const { apiClient } = useServices();
  const token = useSelector(selectToken);
  return useMemo(
    () => ({
      uri: apiClient.getFileUrl(fileId, fileName),
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiClient, fileId, fileName, token],
  );
}
