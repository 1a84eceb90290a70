import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkBox } from '@/components/ui/LinkBox';
import { ListRow } from '@/components/ui/ListRow';
import { useImportLinkQuery } from '@/hooks/imports/useImportLinkQuery';

export function WebImportNotice(): ReactNode {
  const { data: link } = useImportLinkQuery();
  return (
    <Card isImportant>
      <ListRow
        icon="monitor"
        title="Import crew on the web"
        subtitle="Sign in to Flyday on the computer that has your spreadsheet, then open Roster, Import / export."
      />
      {link && (
        <View className="px-3.5 pb-3.5">
          <LinkBox url={link.url} message="Import crew into Flyday:" />
        </View>
      )}
    </Card>
  );
}
