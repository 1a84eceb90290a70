import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/AppModal';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { usePreferredThemeName } from '@/hooks/ui/useTheme';

interface ModalFrameProps {
  label: string;
  isCentered: boolean;
  /** Whether another modal is open above this one. */
  isCovered?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal over a scrim. The scrim, Escape, VoiceOver's escape and Android's back call onDismiss. */
export function ModalFrame({
  label,
  isCentered,
  isCovered,
  onDismiss,
  children,
}: ModalFrameProps): ReactNode {
  const themeName = usePreferredThemeName();
  const insets = useSafeAreaInsets();
  return (
    <AppModal
      aria-label={label}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === 'web' && isCovered}
      transparent
      onRequestClose={onDismiss}
    >
      {/* On the web a modal renders outside the root view and its colour variables. */}
      <ThemeScope
        themeName={themeName}
        className="flex-1 bg-scrim"
        onAccessibilityEscape={onDismiss}
      >
        <KeyboardAvoidingView
          behavior="padding"
          enabled={!isCovered}
          // The keyboard may cover the padding that a bottom sheet has for the home indicator.
          keyboardVerticalOffset={isCentered ? 0 : -insets.bottom}
          className="flex-1"
        >
          <View
            className={clsx(
              'flex-1 items-center',
              isCentered ? 'justify-center px-6 pb-6' : 'justify-end',
            )}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              className="absolute inset-0 cursor-default"
              onPress={onDismiss}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </AppModal>
  );
}
