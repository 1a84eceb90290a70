import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { PhotoThumbnail } from '@/components/tickets/PhotoThumbnail';
import { Banner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/services/api/errors';
import { fetchSharedPhotoUri, type SharedPhotoPath } from '@/services/photos/sharedPhoto';

/** The photo of a wallet ticket that a crew member shares with the site. */
export function SharedTicketPhoto({
  siteId,
  memberId,
  photoId,
  ticketName,
}: SharedPhotoPath & { ticketName: string }): ReactNode {
  // A query's data would be persisted, and so outlive the share.
  const {
    mutate: loadPhoto,
    data: uri,
    error,
  } = useMutation({ mutationFn: fetchSharedPhotoUri, gcTime: 0 });
  useEffect(() => loadPhoto({ siteId, memberId, photoId }), [loadPhoto, siteId, memberId, photoId]);

  if (!error) return <PhotoThumbnail uri={uri} ticketName={ticketName} />;
  return (
    <Banner
      icon="image-off-outline"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: () => loadPhoto({ siteId, memberId, photoId }) }}
    />
  );
}
