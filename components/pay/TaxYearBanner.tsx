import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { SINGLETON_KEY } from '@/constants/planner';
import { getKnownTaxYear, getTaxYear } from '@/domain/tax';
import { useToday } from '@/hooks/useToday';
import { savePlannerRecord } from '@/store/plannerWrites';
import { showErrorToast } from '@/store/useOverlayStore';
import type { PayProfile } from '@/types/planner';
import { formatTaxYear } from '@/utils/formatPay';

/** Renders only if the profile's tax year has ended or has no figures of its own. */
export function TaxYearBanner({ profile }: { profile: PayProfile }): ReactNode {
  const currentTaxYear = getTaxYear(useToday());
  const { taxYear } = profile;

  function showCurrentTaxYear(): void {
    savePlannerRecord('payProfile', SINGLETON_KEY, { ...profile, taxYear: currentTaxYear }).catch(
      showErrorToast,
    );
  }

  if (taxYear < currentTaxYear) {
    return (
      <Banner
        icon="calendar-arrow-right"
        message={`${formatTaxYear(taxYear)} has ended.`}
        action={{ label: `Show ${formatTaxYear(currentTaxYear)}`, onPress: showCurrentTaxYear }}
      />
    );
  }
  const knownTaxYear = getKnownTaxYear(taxYear);
  if (knownTaxYear === taxYear) return null;
  return (
    <Banner
      message={`We don't have the tax rates for ${formatTaxYear(taxYear)} yet, so this uses ${formatTaxYear(knownTaxYear)}.`}
    />
  );
}
