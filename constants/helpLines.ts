export interface HelpLine {
  name: string;
  description: string;
  phone: string;
  scheme: 'tel' | 'sms';
}

export const HELP_LINES: HelpLine[] = [
  {
    name: 'MATES',
    description: 'Mining, construction',
    phone: '1300 642 111',
    scheme: 'tel',
  },
  { name: 'Lifeline', description: 'Crisis support', phone: '13 11 14', scheme: 'tel' },
  {
    name: 'Lifeline',
    description: "If you'd rather not talk",
    phone: '0477 13 11 14',
    scheme: 'sms',
  },
  {
    name: 'Beyond Blue',
    description: 'Anxiety and depression',
    phone: '1300 22 4636',
    scheme: 'tel',
  },
  {
    name: '13YARN',
    description: 'For Aboriginal and Torres Strait Islander people',
    phone: '13 92 76',
    scheme: 'tel',
  },
  { name: 'Emergency', description: 'If a life is in danger', phone: '000', scheme: 'tel' },
];
