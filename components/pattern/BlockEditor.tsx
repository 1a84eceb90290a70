import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShiftModeControl } from '@/components/pattern/ShiftModeControl';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { MAX_BLOCK_COUNT, MAX_BLOCK_DAYS } from '@/domain/pattern';
import type { PatternBlock } from '@/types/planner';

const DAY_COUNT_OPTIONS = Array.from({ length: MAX_BLOCK_DAYS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface BlockEditorProps {
  blocks: PatternBlock[];
  onChange: (blocks: PatternBlock[]) => void;
}

export function BlockEditor({ blocks, onChange }: BlockEditorProps): ReactNode {
  function updateBlock(blockIndex: number, changes: Partial<PatternBlock>): void {
    onChange(
      blocks.map((block, index) => (index === blockIndex ? { ...block, ...changes } : block)),
    );
  }

  return (
    <>
      {blocks.map((block, blockIndex) => (
        <Card
          key={blockIndex}
          role="group"
          aria-label={`Block ${blockIndex + 1}`}
          className="gap-3 p-3"
        >
          <View className="flex-row items-end gap-2">
            <SelectField
              label={blockIndex === 0 ? 'Days on' : 'Then on'}
              className="flex-1"
              options={DAY_COUNT_OPTIONS}
              value={block.onDays}
              onChange={(onDays) => updateBlock(blockIndex, { onDays })}
            />
            <SelectField
              label={blockIndex === 0 ? 'Days off' : 'Then off'}
              className="flex-1"
              options={DAY_COUNT_OPTIONS}
              value={block.offDays}
              onChange={(offDays) => updateBlock(blockIndex, { offDays })}
            />
            {blocks.length > 1 && (
              <IconButton
                icon="trash-can-outline"
                label={`Remove block ${blockIndex + 1}`}
                className="mb-[3px]"
                onPress={() => onChange(blocks.filter((_, index) => index !== blockIndex))}
              />
            )}
          </View>
          <ShiftModeControl
            value={block.shiftMode}
            onChange={(shiftMode) => updateBlock(blockIndex, { shiftMode })}
          />
        </Card>
      ))}
      {blocks.length < MAX_BLOCK_COUNT && (
        <Button
          label="Add a block"
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => onChange([...blocks, blocks[blocks.length - 1]])}
        />
      )}
    </>
  );
}
