import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BlockEditor } from '@/components/pattern/BlockEditor';
import { PatternTile } from '@/components/pattern/PatternTile';
import { ShiftModeControl } from '@/components/pattern/ShiftModeControl';
import { WeekdayPicker } from '@/components/pattern/WeekdayPicker';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import {
  COMMON_PRESETS,
  EXTRA_PRESETS,
  findPreset,
  getCommonShiftMode,
  type PatternDefinition,
  type PatternPreset,
} from '@/domain/pattern';
import type { PatternBlock } from '@/types/planner';
import { formatBlocks } from '@/utils/formatPattern';

interface PatternPickerProps {
  value: PatternDefinition;
  onChange: (definition: PatternDefinition) => void;
  /** Fields shown between the swing and its shiftMode, such as dates. */
  children?: ReactNode;
}

function applyShiftMode(
  blocks: PatternBlock[],
  shiftMode: PatternBlock['shiftMode'],
): PatternBlock[] {
  return blocks.map((block) => ({ ...block, shiftMode }));
}

export function PatternPicker({ value, onChange, children }: PatternPickerProps): ReactNode {
  const matchingPreset = findPreset(value);
  // Keeps the editor open while its day counts happen to match a preset.
  const [isEditingBlocks, setIsEditingBlocks] = useState(!matchingPreset);
  const [showsExtraPresets, setShowsExtraPresets] = useState(
    EXTRA_PRESETS.some((preset) => preset === matchingPreset),
  );
  const isWeekly = value.kind === 'weekly';
  const isCustom = !isWeekly && isEditingBlocks;
  const commonShiftMode = getCommonShiftMode(value.blocks);

  function updateValue(changes: Partial<PatternDefinition>): void {
    onChange({ ...value, ...changes });
  }

  function selectPreset({ blocks }: PatternPreset): void {
    const keepsShiftMode = commonShiftMode !== null && getCommonShiftMode(blocks) !== null;
    setIsEditingBlocks(false);
    updateValue({
      kind: 'swing',
      blocks: keepsShiftMode ? applyShiftMode(blocks, commonShiftMode) : blocks,
    });
  }

  function selectCustom(): void {
    setIsEditingBlocks(true);
    updateValue({ kind: 'swing' });
  }

  function renderPreset(preset: PatternPreset): ReactNode {
    return (
      <PatternTile
        key={preset.name}
        title={preset.name}
        caption={formatBlocks(preset.blocks, ',\n')}
        isSelected={!isCustom && preset === matchingPreset}
        onPress={() => selectPreset(preset)}
      />
    );
  }

  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label="Swing" className="flex-row flex-wrap gap-2">
        {COMMON_PRESETS.map(renderPreset)}
        <PatternTile
          title="Custom"
          caption="Any swing"
          isSelected={isCustom}
          onPress={selectCustom}
        />
        <PatternTile
          title="Weekly"
          caption="Pick the days"
          isSelected={isWeekly}
          onPress={() => updateValue({ kind: 'weekly', blocks: value.blocks.slice(0, 1) })}
        />
        {showsExtraPresets ? (
          EXTRA_PRESETS.map(renderPreset)
        ) : (
          <PatternTile
            title="More"
            caption="4/1, 7/7, 9/5"
            isSelected={false}
            onPress={() => setShowsExtraPresets(true)}
          />
        )}
      </View>
      {isCustom && (
        <BlockEditor blocks={value.blocks} onChange={(blocks) => updateValue({ blocks })} />
      )}
      {isWeekly && (
        <WeekdayPicker
          weekdays={value.weekdays}
          onChange={(weekdays) => updateValue({ weekdays })}
        />
      )}
      {children}
      {!isCustom && commonShiftMode && (
        <ShiftModeControl
          value={commonShiftMode}
          onChange={(shiftMode) => updateValue({ blocks: applyShiftMode(value.blocks, shiftMode) })}
        />
      )}
      {!isWeekly && (
        <View
          role="group"
          aria-label="Travel days"
          className="flex-row flex-wrap items-center gap-2"
        >
          <AppText weight="semibold" className="grow">
            Travel on
          </AppText>
          <Chip
            label="First day off"
            isSelected={value.travelOnFirstOffDay}
            onPress={() => updateValue({ travelOnFirstOffDay: !value.travelOnFirstOffDay })}
          />
          <Chip
            label="Last day off"
            isSelected={value.travelOnLastOffDay}
            onPress={() => updateValue({ travelOnLastOffDay: !value.travelOnLastOffDay })}
          />
        </View>
      )}
    </View>
  );
}
