import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NoWorkDaysBanner } from '@/components/pay/NoWorkDaysBanner';
import { PayBreakdown } from '@/components/pay/PayBreakdown';
import { PayChart } from '@/components/pay/PayChart';
import { PayRatesSheet } from '@/components/pay/PayRatesSheet';
import { PayTable } from '@/components/pay/PayTable';
import { TaxYearBanner } from '@/components/pay/TaxYearBanner';
import { UncountedLeaveBanner } from '@/components/pay/UncountedLeaveBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Columns } from '@/components/ui/Columns';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { countYearDays, type PayForecast } from '@/domain/payForecast';
import { usePayForecast } from '@/hooks/pay/usePayForecast';
import type { PayProfile } from '@/types/planner';
import { formatCount } from '@/utils/formatCount';
import { formatWholeDollars } from '@/utils/formatMoney';
import { formatPayRate } from '@/utils/formatPay';

function describePaidDays(profile: PayProfile, { onDayCount, months }: PayForecast): string {
  const onDaysText = `${formatCount(onDayCount, 'day')} on site at ${formatPayRate(profile)}`;
  const travelDayCount = profile.travelRate ? countYearDays(months, 'travelDayCount') : 0;
  const leaveDayCount = countYearDays(months, 'paidLeaveDayCount');
  const otherDays = [
    travelDayCount > 0 && formatCount(travelDayCount, 'travel day'),
    leaveDayCount > 0 && `${formatCount(leaveDayCount, 'day')} of paid leave`,
  ].filter(Boolean);
  if (profile.basis === 'salary' || otherDays.length === 0) return onDaysText;
  return `${onDaysText}\nPlus ${otherDays.join(' and ')}`;
}

export function PayOverview({ profile }: { profile: PayProfile }): ReactNode {
  const forecast = usePayForecast(profile);
  const [monthIndex, setMonthIndex] = useState<number | null>(null);
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <TaxYearBanner profile={profile} />
      <UncountedLeaveBanner profile={profile} />
      {forecast.onDayCount === 0 && <NoWorkDaysBanner taxYear={profile.taxYear} />}
      <HeroPanel
        overline="Estimated take-home"
        title={formatWholeDollars(forecast.year.net)}
        titleVariant="display"
        caption={describePaidDays(profile, forecast)}
      />
      <Columns>
        <Column>
          <View className="flex-row gap-2.5">
            <Button
              label="Edit rates"
              variant="secondary"
              className="flex-1"
              onPress={() => setIsFormOpen(true)}
            />
            <Button
              label="Simulate"
              icon="tune-variant"
              className="flex-1"
              onPress={() => router.push('/planner/simulate')}
            />
          </View>
          {forecast.year.gross > 0 && (
            <PayChart
              months={forecast.months}
              monthIndex={monthIndex}
              onSelectMonth={setMonthIndex}
            />
          )}
          <PayBreakdown
            profile={profile}
            forecast={forecast}
            month={monthIndex === null ? null : forecast.months[monthIndex]}
            onShowYear={() => setMonthIndex(null)}
          />
        </Column>
        <Column>
          <PayTable forecast={forecast} />
          <AppText variant="caption" color="secondary">
            An estimate, rounded to the dollar, for a single Australian resident with no deductions
            or other income. It is not tax advice.
          </AppText>
        </Column>
      </Columns>
      {isFormOpen && <PayRatesSheet profile={profile} onClose={() => setIsFormOpen(false)} />}
    </>
  );
}
