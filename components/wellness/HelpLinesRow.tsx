import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { HELP_LINES, type HelpLine } from '@/constants/helpLines';
import { showToast } from '@/store/useOverlayStore';

const CONTACT_METHODS = {
  tel: { verb: 'Call', icon: 'phone' },
  sms: { verb: 'Text', icon: 'message-text' },
} as const;

async function contactHelpLine({ scheme, phone }: HelpLine): Promise<void> {
  try {
    await Linking.openURL(`${scheme}:${phone.replace(/ /g, '')}`);
  } catch {
    showToast({
      message: `This device can't do that. ${CONTACT_METHODS[scheme].verb} ${phone} from a phone.`,
      isError: true,
    });
  }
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
