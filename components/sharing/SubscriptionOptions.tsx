import type { ReactNode } from 'react';

import { copyText } from '@/components/ui/copyText';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { API_URL } from '@/config/serverUrl';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

export function SubscriptionOptions({ token }: { token: string }): ReactNode {
  const feedUrl = `${API_URL}/share/${token}/calendar.ics`;
  const webcalUrl = feedUrl.replace(/^https?/, 'webcal');
  return (
    <>
      <SectionHeader title="Add it to your own calendar" />
      <ListCard>
        <ListRow
          icon="calendar-plus"
          title="Apple Calendar or Outlook"
          subtitle="Keeps itself up to date"
          onPress={() => openExternalUrl(webcalUrl)}
        />
        <ListRow
          icon="google"
          title="Google Calendar"
          subtitle="Changes can take a day to show"
          onPress={() => openExternalUrl(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl))}
        />
        <ListRow
          icon="link-variant"
          title="Copy the calendar address"
          subtitle="For any other calendar app"
          trailing={<Icon name="content-copy" size={20} />}
          onPress={() => copyText(feedUrl, 'Calendar address copied')}
        />
      </ListCard>
    </>
  );
}
