import { useCallback } from 'react';

import { useResolved } from '../async/useResolved';
import { useServices } from '../services/ServicesContext';
import { filesOf } from './KeptVideo';

/** The address of a video's thumbnail, or null while there is none. */
export function useThumbnail(videoId: string | null): string | null {
  const { files } = useServices().device;
  const ask = useCallback(
    async () => (videoId === null ? null : files.imageUri(filesOf(videoId).thumbnail)),
    [files, videoId],
  );
  return useResolved(ask) ?? null;
}
