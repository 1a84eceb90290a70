import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { hideToast, type ToastOptions, useOverlayStore } from '@/store/useOverlayStore';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 92;
const SIDE_MARGIN = 16;

export type ToastPosition = 'top' | 'bottom';

export function Toast({
  toast,
  position,
}: {
  toast: ToastOptions;
  position: ToastPosition;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - 2 * SIDE_MARGIN;
  const sidebarWidth = useOverlayStore((state) => state.sidebarWidth);
  // Beside the sidebar, the content column starts at the left. Dialogs stay centred.
  const left = sidebarWidth > 0 && position === 'bottom' ? sidebarWidth + SIDE_MARGIN : undefined;
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      hideToast,
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <View
      role="alert"
      className={clsx(
        'absolute min-h-12 max-w-[480px] flex-row items-center gap-2.5 self-center border border-l-4 border-hero-muted bg-hero px-3',
        isError ? 'border-l-sick' : 'border-l-accent',
        !action && 'pointer-events-none',
      )}
      style={[
        { width, left },
        position === 'top' ? { top: insets.top + 12 } : { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : 'check'}
        size={20}
        color={isError ? 'sick' : 'accent'}
      />
      <AppText variant="caption" weight="semibold" color="on-hero" className="flex-1 py-2">
        {message}
      </AppText>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 items-center justify-center"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText weight="bold" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
