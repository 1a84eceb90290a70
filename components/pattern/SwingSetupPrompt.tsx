import { type ReactNode, useState } from 'react';

import { PatternSheet } from '@/components/pattern/PatternSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** The empty state of a screen that needs a pattern. */
export function SwingSetupPrompt({ message }: { message: string }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <EmptyState icon="calendar-sync-outline" title="No swing yet" message={message}>
      <Button label="Set up my swing" variant="accent" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <PatternSheet onClose={() => setIsSheetOpen(false)} />}
    </EmptyState>
  );
}
