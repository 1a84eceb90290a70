import { type ReactNode, useState } from 'react';

import { PatternPicker } from '@/components/pattern/PatternPicker';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { DEFAULT_PATTERN_DEFINITION, type PatternDefinition } from '@/domain/pattern';
import { getSwingPattern, type SwingChoices } from '@/domain/swingLabel';
import { formatPatternDetails } from '@/utils/formatPattern';

// Excel turns 2/1 into a date, which a workbook stores as 2027-01-02 and a CSV file as 2-Jan.
const DATE_LABEL_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?-[a-z]{3})$/i;

interface SwingChoiceListProps {
  labels: string[];
  choices: SwingChoices;
  onChange: (choices: SwingChoices) => void;
}

function describeUnknownLabel(label: string): string {
  return DATE_LABEL_PATTERN.test(label)
    ? 'Excel turned this swing into a date. Which is it?'
    : 'Which pattern is this?';
}

export function SwingChoiceList({ labels, choices, onChange }: SwingChoiceListProps): ReactNode {
  const [edit, setEdit] = useState<{ label: string; pattern: PatternDefinition } | null>(null);

  function saveChoice(label: string, pattern: PatternDefinition): void {
    onChange(new Map(choices).set(label, pattern));
    setEdit(null);
  }

  return (
    <>
      <SectionHeader title="Swings in this file" />
      <ListCard>
        {labels.map((label) => {
          const pattern = getSwingPattern(label, choices);
          return (
            <ListRow
              key={label}
              icon="calendar-sync-outline"
              title={label}
              subtitle={pattern ? formatPatternDetails(pattern) : describeUnknownLabel(label)}
              trailing={pattern ? undefined : <Badge label="Choose" tone="warning" />}
              onPress={() => setEdit({ label, pattern: pattern ?? DEFAULT_PATTERN_DEFINITION })}
            />
          );
        })}
      </ListCard>
      {edit && (
        <Sheet
          overline="Pattern for"
          title={edit.label}
          onClose={() => setEdit(null)}
          footer={
            <Button label="Use this pattern" onPress={() => saveChoice(edit.label, edit.pattern)} />
          }
        >
          <PatternPicker
            value={edit.pattern}
            onChange={(pattern) => setEdit({ ...edit, pattern })}
          />
        </Sheet>
      )}
    </>
  );
}
