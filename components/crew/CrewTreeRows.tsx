import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { ACCESS_LEVELS } from '@/constants/sites';
import type { Member } from '@/types/sites';

// Deeper levels would leave no room for a name on a phone.
const MAX_INDENT_DEPTH = 3;

interface CrewRowProps {
  crewName: string;
  memberCount: number;
  isCollapsed: boolean;
  onPress: () => void;
  onRename?: () => void;
}

export function CrewRow({
  crewName,
  memberCount,
  isCollapsed,
  onPress,
  onRename,
}: CrewRowProps): ReactNode {
  return (
    <View className="flex-row bg-muted">
      <Touchable
        aria-expanded={!isCollapsed}
        className="min-h-11 flex-1 flex-row items-center gap-1.5 px-2.5"
        onPress={onPress}
      >
        <Icon name={isCollapsed ? 'chevron-right' : 'chevron-down'} size={20} color="secondary" />
        <AppText variant="overline" numberOfLines={2} className="shrink">
          {crewName}
        </AppText>
        <AppText variant="overline" color="secondary" className="shrink-0">
          · {memberCount}
        </AppText>
      </Touchable>
      {onRename && (
        <IconButton
          icon="pencil-outline"
          label={`Rename ${crewName}`}
          color="secondary"
          onPress={onRename}
        />
      )}
    </View>
  );
}

function describeMember({ role, accessLevel, isOwner }: Member): string {
  const accessLabel = isOwner ? 'Owner' : ACCESS_LEVELS[accessLevel].label;
  const isImplied = accessLabel === role || accessLabel === ACCESS_LEVELS.worker.label;
  return isImplied ? role : `${role} · ${accessLabel}`;
}

interface MemberRowProps {
  member: Member;
  depth: number;
  onPress: () => void;
}

export function MemberRow({ member, depth, onPress }: MemberRowProps): ReactNode {
  return (
    <Touchable className="min-h-[60px] flex-row items-center gap-3 px-3.5" onPress={onPress}>
      {Array.from({ length: Math.min(depth, MAX_INDENT_DEPTH) }, (_, level) => (
        <View key={level} className="-mb-px ml-1.5 w-0.5 self-stretch bg-border" />
      ))}
      <Avatar name={member.name} />
      <View className="flex-1 py-2.5">
        <AppText weight="semibold" numberOfLines={3}>
          {member.name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {describeMember(member)}
        </AppText>
      </View>
      {member.isLinked && <Badge label="Joined" tone="success" />}
      {member.isInvited && <Badge label="Invited" tone="warning" />}
    </Touchable>
  );
}
