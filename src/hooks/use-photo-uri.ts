import {skipToken, useQuery} from '@tanstack/react-query';
import {useRuntime} from '../context/runtime.context';
import type {PhotoRecord} from '../models/photo.model';

const MISSING_PHOTO_RETRY_MS = 15_000;

/**
 * Returns a URI for `<Image>`, downloading the photo if needed. A photo can
 * reach the server after the record that names it, so a missing one is retried.
 */
export function usePhotoUri(
  photoId: string | null,
  kind: PhotoRecord['kind'] = 'photo',
): string | undefined {
  const runtime = useRuntime();
  const {data} = useQuery({
    queryKey: ['photoUri', kind, photoId],
    queryFn:
      photoId === null ? skipToken : () => runtime.loadPhoto(kind, photoId),
    staleTime: query => (query.state.data ? Infinity : 0),
    refetchInterval: query =>
      query.state.data ? false : MISSING_PHOTO_RETRY_MS,
  });
  return data ?? undefined;
}
