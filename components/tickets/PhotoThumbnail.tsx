import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PhotoViewer } from '@/components/tickets/PhotoViewer';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

const FRAME_CLASS_NAME = 'h-48 border border-border bg-muted';

interface PhotoThumbnailProps {
  /** undefined while the photo loads. */
  uri: string | undefined;
  ticketName: string;
}

export function PhotoThumbnail({ uri, ticketName }: PhotoThumbnailProps): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (!uri)
    return (
      <View accessible role="progressbar" aria-label="Loading photo" className={FRAME_CLASS_NAME} />
    );
  return (
    <>
      <Touchable
        aria-label="Open photo full screen"
        className={`${FRAME_CLASS_NAME} p-2`}
        onPress={() => setIsViewerOpen(true)}
      >
        <Image
          source={uri}
          accessibilityLabel={`Photo of ${ticketName}`}
          contentFit="contain"
          cachePolicy="none"
          style={{ flex: 1 }}
        />
        <View className="absolute bottom-0 right-0 bg-hero p-1.5">
          <Icon name="arrow-expand" size={18} color="on-hero" />
        </View>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer uri={uri} title={ticketName} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
