import { type ReactNode, useState } from 'react';

import { PayRatesSheet } from '@/components/pay/PayRatesSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoPayProfile(): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <EmptyState
      icon="chart-bar"
      title="See what your swing pays"
      message="Add your rate, and we'll estimate your take-home, tax, super and savings for every month of the year."
    >
      <Button label="Add my rate" icon="plus" onPress={() => setIsFormOpen(true)} />
      {isFormOpen && <PayRatesSheet onClose={() => setIsFormOpen(false)} />}
    </EmptyState>
  );
}
