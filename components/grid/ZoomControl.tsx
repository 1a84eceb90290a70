import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { GridView } from '@/hooks/grid/useGridView';

const ZOOM_OPTIONS = [
  { value: 'days', label: 'Days' },
  { value: 'quarter', label: 'Quarter' },
] as const;

export function ZoomControl({
  view,
  isCompact,
  className,
}: {
  view: GridView;
  isCompact?: boolean;
  className?: string;
}): ReactNode {
  return (
    <SegmentedControl
      label="Zoom"
      options={ZOOM_OPTIONS}
      value={view.zoom}
      onChange={view.setZoom}
      isCompact={isCompact}
      className={className}
    />
  );
}
