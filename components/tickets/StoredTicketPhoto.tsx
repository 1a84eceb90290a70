import type { ReactNode } from 'react';

import { PhotoThumbnail } from '@/components/tickets/PhotoThumbnail';
import { Banner } from '@/components/ui/Banner';
import { usePhotoTransferQuery, useStoredPhotoUri } from '@/hooks/tickets/useTicketPhotos';

interface StoredTicketPhotoProps {
  photoId: string;
  ticketName: string;
}

/** The photo of one of the user's own tickets, or the reason that it is not on this device. */
export function StoredTicketPhoto({ photoId, ticketName }: StoredTicketPhotoProps): ReactNode {
  const uri = useStoredPhotoUri(photoId);
  const { data, isFetching, isPaused, isError, refetch } = usePhotoTransferQuery();
  const isUnavailable = isPaused || isError || data?.awaitedPhotoIds.includes(photoId);

  if (uri !== null || isFetching || !isUnavailable) {
    const refusal = data?.refusalsByPhotoId[photoId];
    return (
      <>
        <PhotoThumbnail uri={uri ?? undefined} ticketName={ticketName} />
        {refusal ? (
          <Banner
            tone="danger"
            icon="cloud-alert-outline"
            message={`This photo is only on this device. ${refusal}`}
          />
        ) : null}
      </>
    );
  }
  if (isPaused) {
    return (
      <Banner
        icon="cloud-off-outline"
        message="The photo will download as soon as you have signal."
      />
    );
  }
  return (
    <Banner
      icon="image-sync-outline"
      message={
        isError
          ? "The photo didn't download."
          : 'The photo is still on your other device. Open Flyday there with signal.'
      }
      action={{ label: 'Try again', onPress: () => refetch() }}
    />
  );
}
