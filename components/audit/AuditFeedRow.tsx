import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { AUDIT_KIND_STYLES } from '@/constants/auditKinds';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { AuditEvent, AuditKind } from '@/types/reports';
import { formatCount } from '@/utils/formatCount';
import { formatTime } from '@/utils/formatDate';

function KindIcon({ kind }: { kind: AuditKind }): ReactNode {
  const isPublish = kind === 'publish';
  return (
    <View
      className={clsx('h-9 w-9 items-center justify-center', isPublish ? 'bg-accent' : 'bg-muted')}
    >
      <Icon
        name={AUDIT_KIND_STYLES[kind].icon}
        size={20}
        color={isPublish ? 'on-accent' : 'secondary'}
      />
    </View>
  );
}

export function AuditEventRow({ event }: { event: AuditEvent }): ReactNode {
  const { timezone } = useCurrentSite();
  return (
    <View testID="audit-event" className="flex-row gap-3 px-3.5 py-3">
      <KindIcon kind={event.kind} />
      <View className="flex-1 gap-0.5">
        <AppText weight={event.kind === 'publish' ? 'semibold' : 'regular'}>{event.text}</AppText>
        <AppText variant="caption" color="secondary">
          {formatTime(event.at, timezone)} · {AUDIT_KIND_STYLES[event.kind].label}
        </AppText>
      </View>
    </View>
  );
}

interface AuditGroupRowProps {
  /** Newest first. */
  events: AuditEvent[];
  onExpand: () => void;
}

export function AuditGroupRow({ events, onExpand }: AuditGroupRowProps): ReactNode {
  const { timezone } = useCurrentSite();
  return (
    <ListRow
      leading={<KindIcon kind="attendance" />}
      title={formatCount(events.length, 'attendance update')}
      subtitle={`Latest at ${formatTime(events[0].at, timezone)}`}
      trailing={<Icon name="chevron-down" />}
      onPress={onExpand}
    />
  );
}
