import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { openBackfill } from '@/components/backfill/openBackfill';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useGapsQuery } from '@/hooks/backfill/useBackfill';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Gap } from '@/types/backfill';
import type { CalendarDate } from '@/types/calendar';
import { describeGap, formatGapTitle } from '@/utils/describeBackfill';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';

const MAX_INLINE_GAP_COUNT = 3;

function formatGapCaption(gap: Gap, today: CalendarDate): string {
  return `${gap.date === today ? 'Today' : formatDate(gap.date)} · ${describeGap(gap)}`;
}

function getActionLabel(gap: Gap): string {
  if (gap.isMemberReturning) return 'Review';
  return gap.isOffering ? 'See offers' : 'Find cover';
}

function GapButton({ gap }: { gap: Gap }): ReactNode {
  if (useCurrentSite().accessLevel !== 'superintendent') return null;
  const label = getActionLabel(gap);
  return (
    <Button
      label={label}
      aria-label={`${label} for ${gap.memberName}, ${formatDate(gap.date)}`}
      variant="accent"
      isCompact
      onPress={() => openBackfill(gap.id)}
    />
  );
}

function AllGapsSheet({ gaps, onClose }: { gaps: Gap[]; onClose: () => void }): ReactNode {
  const { today, accessLevel } = useCurrentSite();

  function openGap(gap: Gap): void {
    onClose();
    openBackfill(gap.id);
  }

  return (
    <Sheet title="Open gaps" overline="All dates" onClose={onClose} hasOwnScroll>
      <FlashList
        data={gaps}
        keyExtractor={(gap) => gap.id}
        renderItem={({ item: gap }) => (
          <ListRow
            icon={gap.shiftType === 'day' ? 'weather-sunny' : 'weather-night'}
            title={formatGapTitle(gap)}
            subtitle={formatGapCaption(gap, today)}
            onPress={accessLevel === 'superintendent' ? () => openGap(gap) : undefined}
          />
        )}
      />
    </Sheet>
  );
}

/** The gaps of every date that need attention, soonest first. */
export function OpenGapsPanel(): ReactNode {
  const { today } = useCurrentSite();
  const query = useGapsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (query.isError && !query.data) {
    const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
    return <Banner tone="danger" message="Open gaps didn't load." action={retryAction} />;
  }
  const gaps = query.data?.gaps ?? [];
  if (gaps.length === 0) return null;

  const [firstGap] = gaps;
  const openCount = gaps.filter((gap) => gap.status === 'open').length;
  return (
    <>
      <HeroPanel
        overline={openCount ? `${formatCount(openCount, 'gap')} open` : 'Two people for one shift'}
        title={formatGapTitle(firstGap)}
        titleVariant="heading"
        caption={formatGapCaption(firstGap, today)}
        trailing={<GapButton gap={firstGap} />}
      >
        {gaps.slice(1, MAX_INLINE_GAP_COUNT).map((gap) => (
          <View
            key={gap.id}
            className="flex-row items-center gap-3 border-t border-hero-muted pt-3"
          >
            <View className="flex-1 gap-0.5">
              <AppText variant="heading" color="on-hero">
                {formatGapTitle(gap)}
              </AppText>
              <AppText variant="caption" color="hero-secondary">
                {formatGapCaption(gap, today)}
              </AppText>
            </View>
            <GapButton gap={gap} />
          </View>
        ))}
        {gaps.length > MAX_INLINE_GAP_COUNT && (
          <Button
            label={`Show all ${gaps.length}`}
            variant="secondary"
            isCompact
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </HeroPanel>
      {isSheetOpen && <AllGapsSheet gaps={gaps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
