import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import type { RosterWarning } from '@/types/rosters';

const WARNING_STYLES = {
  fatigue: { title: 'Fatigue limit', icon: 'sleep-off' },
  night_to_day: { title: 'Night then day', icon: 'theme-light-dark' },
  ticket: { title: 'Ticket', icon: 'card-account-details-outline' },
  headcount: { title: 'Short on site', icon: 'account-alert-outline' },
} as const;

interface WarningRowProps {
  workspace: RosterWorkspace;
  warning: RosterWarning;
}

/** Closes the sheets and jumps to the cells of warning when pressed. */
export function WarningRow({ workspace, warning }: WarningRowProps): ReactNode {
  const { title, icon } = WARNING_STYLES[warning.kind];
  return (
    <ListRow
      title={title}
      subtitle={warning.message}
      leading={<Icon name={icon} color="danger" />}
      onPress={() => {
        workspace.closeSheets();
        workspace.view.showWarning(warning);
      }}
    />
  );
}
