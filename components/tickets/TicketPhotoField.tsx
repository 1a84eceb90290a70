import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';

import { PhotoThumbnail } from '@/components/tickets/PhotoThumbnail';
import { StoredTicketPhoto } from '@/components/tickets/StoredTicketPhoto';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { type PhotoPickResult, type PhotoSource, pickPhoto } from '@/services/photos/photoPicker';

interface TicketPhotoFieldProps {
  ticketName: string;
  photoId: string | null;
  pickedPhotoUri: string | null;
  /** Replaces the photo with a picked one, or removes it for null. */
  onChange: (pickedPhotoUri: string | null) => void;
}

export function TicketPhotoField({
  ticketName,
  photoId,
  pickedPhotoUri,
  onChange,
}: TicketPhotoFieldProps): ReactNode {
  const [lastOutcome, setLastOutcome] = useState<PhotoPickResult['outcome']>();

  async function addPhoto(source: PhotoSource): Promise<void> {
    const result = await pickPhoto(source);
    setLastOutcome(result.outcome);
    if (result.outcome === 'picked') onChange(result.uri);
  }

  return (
    <View className="gap-1.5">
      <AppText weight="semibold">Photo</AppText>
      {pickedPhotoUri ? <PhotoThumbnail uri={pickedPhotoUri} ticketName={ticketName} /> : null}
      {photoId ? <StoredTicketPhoto photoId={photoId} ticketName={ticketName} /> : null}
      {lastOutcome === 'refused' && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message="Flyday isn't allowed to use the camera. You can still choose a photo."
          action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
        />
      )}
      {lastOutcome === 'failed' && (
        <Banner
          tone="danger"
          icon="image-off-outline"
          message="That photo couldn't be opened. Choose a JPEG or PNG."
        />
      )}
      <View className="flex-row gap-2">
        <Button
          label="Take photo"
          icon="camera-outline"
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => addPhoto('camera')}
        />
        <Button
          label="Choose photo"
          icon="image-outline"
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => addPhoto('library')}
        />
        {pickedPhotoUri || photoId ? (
          <IconButton
            icon="trash-can-outline"
            label="Remove photo"
            color="danger"
            isOutlined
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </View>
  );
}
