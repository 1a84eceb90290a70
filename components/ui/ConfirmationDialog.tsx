import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ModalFrame } from '@/components/ui/ModalFrame';
import type { Confirmation } from '@/store/useOverlayStore';

export function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onAnswer,
  } = confirmation;

  return (
    <ModalFrame label={title} isCentered onDismiss={() => onAnswer(false)}>
      <View className="w-full max-w-[400px] shrink border-t-4 border-accent bg-surface">
        <ScrollView className="grow-0" contentContainerClassName="gap-2 p-5">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondary" className="pb-3">
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </ScrollView>
      </View>
    </ModalFrame>
  );
}
