import { type ReactNode, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { openExternalUrl } from '@/components/ui/openExternalUrl';
import { Sheet } from '@/components/ui/Sheet';
import { HELP_LINES, type HelpLine } from '@/constants/helpLines';

const CONTACT_METHODS = {
  tel: { verb: 'Call', icon: 'phone' },
  sms: { verb: 'Text', icon: 'message-text' },
} as const;

function contactHelpLine({ scheme, phone }: HelpLine): void {
  openExternalUrl(`${scheme}:${phone.replace(/ /g, '')}`);
}

export function HelpLinesRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="phone-outline"
        title="Need to talk?"
        subtitle="MATES and Lifeline, any hour"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          overline="Flyday never tells your site"
          title="Need to talk?"
          onClose={() => setIsOpen(false)}
        >
          <ListCard>
            {HELP_LINES.map((helpLine) => (
              <ListRow
                key={helpLine.phone}
                icon={CONTACT_METHODS[helpLine.scheme].icon}
                title={`${CONTACT_METHODS[helpLine.scheme].verb} ${helpLine.name}`}
                subtitle={`${helpLine.phone} · ${helpLine.description}`}
                onPress={() => contactHelpLine(helpLine)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
