import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

const MAX_CELL_FONT_SCALE = 1.3;

interface AmountRow {
  label: string;
  amounts: string[];
  isEmphasized?: boolean;
}

interface AmountTableProps {
  label: string;
  /** The first names the column of row labels. */
  columnLabels: string[];
  rows: AmountRow[];
  isDense?: boolean;
}

/** A phone's screen reader has no table navigation, so each row names its columns. */
function describeRow({ label, amounts }: AmountRow, columnLabels: string[]): string {
  return `${label}: ${amounts.map((amount, index) => `${columnLabels[index + 1]} ${amount}`).join(', ')}`;
}

export function AmountTable({ label, columnLabels, rows, isDense }: AmountTableProps): ReactNode {
  const variant = isDense ? 'micro' : 'caption';
  const labelClassName = isDense ? 'w-9' : 'w-20';
  return (
    <Card role="table" aria-label={label}>
      <View role="row" className="flex-row items-end px-2.5 py-2">
        {columnLabels.map((columnLabel, columnIndex) => (
          <AppText
            key={columnLabel}
            role="columnheader"
            variant="micro"
            weight="semibold"
            color="secondary"
            // Larger text would break inside a word in the narrow columns.
            allowFontScaling={!isDense}
            className={columnIndex === 0 ? labelClassName : 'flex-1 text-right'}
          >
            {columnLabel}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="row"
          aria-label={describeRow(row, columnLabels)}
          className={clsx(
            'flex-row items-center border-t border-border px-2.5 py-2',
            row.isEmphasized && 'bg-muted',
          )}
        >
          <AppText
            role="rowheader"
            variant={variant}
            weight="semibold"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            className={labelClassName}
          >
            {row.label}
          </AppText>
          {row.amounts.map((amount, amountIndex) => (
            <AppText
              key={columnLabels[amountIndex + 1]}
              role="cell"
              variant={variant}
              weight={row.isEmphasized ? 'semibold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              className="flex-1 text-right"
            >
              {amount}
            </AppText>
          ))}
        </View>
      ))}
    </Card>
  );
}
