import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';

interface ChartCardProps {
  title: string;
  caption: string;
  /** The chart's figures, shown on request. */
  table: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, caption, table, children }: ChartCardProps): ReactNode {
  const [showsTable, setShowsTable] = useState(false);
  return (
    <>
      <Card>
        <View className="flex-row items-center pl-3.5 pr-1 pt-2">
          <View className="flex-1">
            <AppText role="heading" aria-level={2} weight="bold">
              {title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          </View>
          <IconButton
            icon={showsTable ? 'table-off' : 'table'}
            label={`${showsTable ? 'Hide' : 'Show'} figures: ${title}`}
            color="secondary"
            onPress={() => setShowsTable(!showsTable)}
          />
        </View>
        {children}
      </Card>
      {showsTable && table}
    </>
  );
}
