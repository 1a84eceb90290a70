import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCardItem } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SidePanelLayout } from '@/components/ui/SidePanelLayout';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

export interface CardSection {
  title: string;
  action?: ReactNode;
  /** Each key is unique within the section. Only the rows on screen are mounted. */
  rows: { key: string; content: ReactNode }[];
}

interface ListItem {
  key: string;
  section: CardSection;
  /** null for the section's heading. */
  rowIndex: number | null;
}

function flattenSection(section: CardSection): ListItem[] {
  const rowItems = section.rows.map((row, rowIndex) => ({
    key: `${section.title}:${row.key}`,
    section,
    rowIndex,
  }));
  return rowItems.length ? [{ key: section.title, section, rowIndex: null }, ...rowItems] : [];
}

function SectionItem({ section, rowIndex }: Omit<ListItem, 'key'>): ReactNode {
  const contentStyle = useContentStyle();
  if (rowIndex === null) {
    return (
      <View className="min-h-11 justify-center lg:min-h-12" style={contentStyle}>
        <SectionHeader title={section.title} action={section.action} />
      </View>
    );
  }
  return (
    <View style={contentStyle}>
      <ListCardItem isLast={rowIndex === section.rows.length - 1}>
        {section.rows[rowIndex].content}
      </ListCardItem>
    </View>
  );
}

interface CardSectionListProps {
  header: ReactNode;
  /** Moves header beside the list on a wide screen. The Screen needs hasColumns. */
  hasSidePanel?: boolean;
  sections: CardSection[];
  footer?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** A virtualized list of titled cards, for a Screen with hasOwnScroll. It omits empty sections. */
export function CardSectionList({
  header,
  hasSidePanel,
  sections,
  footer,
  onRefresh,
}: CardSectionListProps): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  const contentStyle = useContentStyle();
  const isSplit = useIsWideLayout() && hasSidePanel;
  const list = (
    <FlashList
      data={sections.flatMap(flattenSection)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.rowIndex === null ? 'heading' : item.section.title)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3" style={contentStyle}>
          {!isSplit && header}
        </View>
      }
      ListFooterComponent={
        <View className="py-2" style={contentStyle}>
          {footer}
        </View>
      }
      renderItem={({ item }) => <SectionItem section={item.section} rowIndex={item.rowIndex} />}
    />
  );
  if (!isSplit) return list;
  const panel = (
    <>
      <View className="min-h-12 justify-center">
        <SectionHeader title="At a glance" />
      </View>
      <View className="gap-3">{header}</View>
    </>
  );
  return <SidePanelLayout panel={panel}>{list}</SidePanelLayout>;
}
