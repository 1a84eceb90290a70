import { clsx } from 'clsx';
import { type ReactNode, useId } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { ModalFrame } from '@/components/ui/ModalFrame';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useEntranceProgress } from '@/hooks/ui/useEntranceProgress';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { useScreenBlur } from '@/hooks/ui/useScreenBlur';
import { confirmDiscard, useOverlayStore } from '@/store/useOverlayStore';

const PANEL_STYLE = { width: '100%', maxWidth: 560, flexShrink: 1 } as const;
const ENTRANCE_DISTANCE = 160;

interface SheetProps {
  title: string;
  overline?: string;
  onClose: () => void;
  /** Asks before the user closes the sheet or leaves its screen. */
  hasUnsavedChanges?: boolean;
  /** Makes the sheet full height and leaves scrolling and padding to its child list. */
  hasOwnScroll?: boolean;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, or a dialog on a wide screen. It is open while mounted. iOS presents a second
 * sheet only if it is rendered inside the first.
 */
export function Sheet({
  title,
  overline,
  onClose,
  hasUnsavedChanges = false,
  hasOwnScroll,
  footer,
  children,
}: SheetProps): ReactNode {
  const hostId = useId();
  const isCovered = useOverlayStore(
    ({ confirmation, hostIds }) => confirmation !== null || hostIds.slice(0, -1).includes(hostId),
  );
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_DISTANCE, 0],
  });

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useLeaveGuard(hasUnsavedChanges);
  // A tab stays mounted after it loses focus, so its sheet would cover the next screen.
  useScreenBlur(onClose);

  return (
    <ModalFrame label={title} isCentered={isWide} isCovered={isCovered} onDismiss={requestClose}>
      <Animated.View
        style={{ ...PANEL_STYLE, flexGrow: hasOwnScroll ? 1 : 0, transform: [{ translateY }] }}
      >
        <View
          className={clsx('shrink border-t-4 border-accent bg-surface', hasOwnScroll && 'grow')}
          style={{ paddingBottom: isWide ? 0 : insets.bottom }}
        >
          <View className="flex-row items-center py-3 pl-4 pr-1.5">
            <View className="flex-1">
              {overline ? (
                <AppText variant="overline" color="secondary" numberOfLines={2}>
                  {overline}
                </AppText>
              ) : null}
              <AppText role="heading" variant="title" numberOfLines={3}>
                {title}
              </AppText>
            </View>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </View>
          {hasOwnScroll ? (
            <View className="flex-1">{children}</View>
          ) : (
            <FormScrollView
              tabIndex={0}
              // A ScrollView grows by default, which on a phone stretches its parent to full height.
              className="grow-0"
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {children}
            </FormScrollView>
          )}
          {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
        </View>
      </Animated.View>
      <OverlayHost hostId={hostId} toastPosition="top" />
    </ModalFrame>
  );
}
