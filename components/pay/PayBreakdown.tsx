import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { PayForecast, PayMonth, TaxParts } from '@/domain/payForecast';
import { toPercentageText } from '@/domain/payForms';
import type { PayProfile } from '@/types/planner';
import { formatCount } from '@/utils/formatCount';
import { formatDate } from '@/utils/formatDate';
import { formatDollarDifference, formatWholeDollars } from '@/utils/formatMoney';

/** Each line's cents are its effect on take-home pay. */
function listTaxLines(taxParts: TaxParts): { label: string; cents: number }[] {
  return [
    { label: 'Income tax', cents: -taxParts.incomeTax },
    { label: 'Low income offset', cents: taxParts.lowIncomeOffset },
    { label: 'Medicare levy', cents: -taxParts.medicareLevy },
    { label: 'Study loan', cents: -taxParts.studyLoanRepayment },
  ].filter(({ cents }) => cents !== 0);
}

function describeWork({ onDayCount, travelDayCount, paidLeaveDayCount }: PayMonth): string {
  return [
    `${formatCount(onDayCount, 'day')} on site`,
    travelDayCount > 0 && `${travelDayCount} travel`,
    paidLeaveDayCount > 0 && `${paidLeaveDayCount} paid leave`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function AmountLine({
  label,
  amount,
  isTotal,
}: {
  label: string;
  amount: string;
  isTotal?: boolean;
}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      className="flex-row justify-between gap-3"
    >
      <AppText
        color={isTotal ? 'foreground' : 'secondary'}
        weight={isTotal ? 'bold' : 'regular'}
        className="shrink"
      >
        {label}
      </AppText>
      <AppText weight={isTotal ? 'bold' : 'semibold'}>{amount}</AppText>
    </View>
  );
}

interface PayBreakdownProps {
  profile: PayProfile;
  forecast: PayForecast;
  /** null shows the whole year. */
  month: PayMonth | null;
  onShowYear: () => void;
}

export function PayBreakdown({
  profile,
  forecast,
  month,
  onShowYear,
}: PayBreakdownProps): ReactNode {
  const { gross, net, superannuation, savings } = month ?? forecast.year;
  const taxLines = month ? [{ label: 'Tax', cents: -month.tax }] : listTaxLines(forecast.taxParts);
  return (
    <Card aria-live="polite" isImportant={month !== null} className="gap-2 p-3.5">
      {month && (
        <View className="flex-row items-center gap-3 pb-1">
          <View className="flex-1">
            <AppText variant="heading">{formatDate(month.startDate, 'fullMonthYear')}</AppText>
            <AppText variant="caption" color="secondary">
              {describeWork(month)}
            </AppText>
          </View>
          <Button label="Whole year" variant="secondary" isCompact onPress={onShowYear} />
        </View>
      )}
      <AmountLine label="Gross" amount={formatWholeDollars(gross)} />
      {taxLines.map(({ label, cents }) => (
        <AmountLine key={label} label={label} amount={formatDollarDifference(cents)} />
      ))}
      <AmountLine label="Take-home" amount={formatWholeDollars(net)} isTotal />
      <View className="h-px bg-border" />
      <AmountLine
        label={`Super at ${toPercentageText(profile.superRate)}%, on top`}
        amount={formatWholeDollars(superannuation)}
      />
      <AmountLine
        label={`Savings at ${toPercentageText(profile.savingsPct)}%`}
        amount={formatWholeDollars(savings)}
      />
    </Card>
  );
}
