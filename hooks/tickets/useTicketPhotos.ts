import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { getStoredPhotoUri } from '@/services/photos/photoStorage';
import {
  deleteStoredPhotosExcept,
  type PhotoTransferResult,
  transferPhotos,
} from '@/services/photos/photoTransfer';

const TRANSFER_RETRY_INTERVAL_MS = 30_000;

function useTicketPhotoIds(): string[] {
  const tickets = usePlannerRecords('ticket');
  return useMemo(
    () =>
      Array.from(tickets.values())
        .flatMap(({ photoId }) => photoId ?? [])
        .sort(),
    [tickets],
  );
}

/** Uploads and downloads photos when a ticket's photo changes, on reconnect and on foreground. */
export function usePhotoTransferQuery(): UseQueryResult<PhotoTransferResult> {
  const userId = useCurrentUser().id;
  const photoIds = useTicketPhotoIds();
  return useQuery({
    queryKey: ['photo-transfer', { userId, photoIds }],
    queryFn: ({ signal }) => transferPhotos(userId, photoIds, signal),
    enabled: photoIds.length > 0,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.error || state.data?.awaitedPhotoIds.length ? TRANSFER_RETRY_INTERVAL_MS : false,
  });
}

/** Deletes the photos that no ticket refers to. It runs only at launch, so Undo keeps its photo. */
export function useUnusedPhotoCleanup(): void {
  const userId = useCurrentUser().id;
  const [photoIdsAtLaunch] = useState(useTicketPhotoIds());
  useEffect(() => {
    void deleteStoredPhotosExcept(userId, photoIdsAtLaunch);
  }, [userId, photoIdsAtLaunch]);
}

/** Returns undefined while reading, and null if the photo is not on this device yet. */
export function useStoredPhotoUri(photoId: string): string | null | undefined {
  const userId = useCurrentUser().id;
  const { isFetching } = usePhotoTransferQuery();
  const [storedPhoto, setStoredPhoto] = useState<{ photoId: string; uri: string | null }>();
  // isFetching is a dependency because a transfer that ends may have downloaded the photo.
  useEffect(() => {
    void getStoredPhotoUri(userId, photoId).then((uri) => setStoredPhoto({ photoId, uri }));
  }, [userId, photoId, isFetching]);
  return storedPhoto?.photoId === photoId ? storedPhoto.uri : undefined;
}
