import { type ReactNode, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { z } from 'zod';

import { PlannerScreen } from '@/components/navigation/PlannerScreen';
import { SavedScenarioList } from '@/components/pay/SavedScenarioList';
import { SaveScenarioSheet } from '@/components/pay/SaveScenarioSheet';
import { ScenarioComparison } from '@/components/pay/ScenarioComparison';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FooterSummary } from '@/components/ui/FooterSummary';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { PAY_BASIS_TEXT } from '@/constants/pay';
import { forecastScenario, type PayForecast, type ScenarioChanges } from '@/domain/payForecast';
import {
  createScenarioSchema,
  MAX_EXTRA_SWINGS,
  type ScenarioFormValues,
  toScenarioFormValues,
} from '@/domain/payForms';
import { roundForecast } from '@/domain/payRounding';
import { usePayForecast } from '@/hooks/pay/usePayForecast';
import { useSwingDayCount } from '@/hooks/pay/useSwingDayCount';
import { usePlannerRecords } from '@/hooks/planner/usePlannerRecords';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import type { PayProfile } from '@/types/planner';
import { formatCount } from '@/utils/formatCount';
import { formatDollarDifference, formatWholeDollars } from '@/utils/formatMoney';
import { formatPayRate, formatTaxYear } from '@/utils/formatPay';

const EMPTY_VALUES: ScenarioFormValues = { rateDelta: '', extraSwings: 0, unpaidDays: '' };
// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

function isSameScenario(first: ScenarioChanges, second: ScenarioChanges): boolean {
  return (
    first.rateDelta === second.rateDelta &&
    first.extraSwings === second.extraSwings &&
    first.unpaidDays === second.unpaidDays
  );
}

export function Simulator({ profile }: { profile: PayProfile }): ReactNode {
  const base = usePayForecast(profile);
  const swingDayCount = useSwingDayCount();
  const savedScenarios = [...usePlannerRecords('scenario').values()];
  const [values, setValues] = useState(EMPTY_VALUES);
  const [isSaveOpen, setIsSaveOpen] = useState(false);
  const schema = useMemo(() => createScenarioSchema(profile), [profile]);

  function forecastChanges(changes: ScenarioChanges): PayForecast {
    return roundForecast(forecastScenario(profile, base.months, changes, swingDayCount));
  }

  const { data: changes, error } = schema.safeParse(values);
  const fieldErrors = error && z.flattenError(error).fieldErrors;
  const hasChanges = changes !== undefined && Object.values(changes).some((value) => value !== 0);
  const scenario = changes ? forecastChanges(changes) : base;
  const isSaved = hasChanges && savedScenarios.some((saved) => isSameScenario(saved, changes));
  useDiscardGuard(error !== undefined || (hasChanges && !isSaved));

  function describeResult(): string {
    if (!changes) return 'Check your numbers';
    if (!hasChanges) return 'No change yet';
    return `${formatDollarDifference(scenario.year.net - base.year.net)} take-home`;
  }

  return (
    <PlannerScreen
      overline={`${formatTaxYear(profile.taxYear)} · Estimate`}
      title="Simulate"
      backPath="/planner/pay"
      trailing={
        <Button
          label="Reset"
          variant="secondary"
          isCompact
          disabled={values === EMPTY_VALUES}
          onPress={() => setValues(EMPTY_VALUES)}
        />
      }
      footer={
        <FooterSummary title={describeResult()} caption="Your saved rates don't change">
          <Button label="Save" disabled={!hasChanges} onPress={() => setIsSaveOpen(true)} />
        </FooterSummary>
      }
    >
      <HeroPanel
        overline="Take-home in this scenario"
        title={formatWholeDollars(scenario.year.net)}
        caption={
          hasChanges
            ? `${formatWholeDollars(base.year.net)} now`
            : 'Change a number below to compare'
        }
      />
      <TextField
        label={`${PAY_BASIS_TEXT[profile.basis].rateLabel} change ($)`}
        hint={`Now ${formatPayRate(profile)}. Use a minus for a cut.`}
        placeholder="0"
        keyboardType={SIGNED_KEYBOARD_TYPE}
        autoCorrect={false}
        value={values.rateDelta}
        errorMessage={fieldErrors?.rateDelta?.[0]}
        onChangeText={(rateDelta) => setValues({ ...values, rateDelta })}
      />
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1.5">
          <AppText weight="semibold">Extra swings</AppText>
          <Stepper
            label="Extra swings"
            value={values.extraSwings}
            min={-MAX_EXTRA_SWINGS}
            max={MAX_EXTRA_SWINGS}
            className="min-h-[50px]"
            onChange={(extraSwings) => setValues({ ...values, extraSwings })}
          />
          <AppText variant="caption" color="secondary">
            {formatCount(swingDayCount, 'day')} each
          </AppText>
        </View>
        <TextField
          label="Unpaid leave"
          hint="Days of work missed"
          placeholder="0"
          inputMode="numeric"
          className="flex-1"
          value={values.unpaidDays}
          errorMessage={fieldErrors?.unpaidDays?.[0]}
          onChangeText={(unpaidDays) => setValues({ ...values, unpaidDays })}
        />
      </View>
      <ScenarioComparison base={base} scenario={scenario} />
      <SavedScenarioList
        basis={profile.basis}
        calculateNetDifference={(savedChanges) =>
          forecastChanges(savedChanges).year.net - base.year.net
        }
        onSelect={(savedChanges) => setValues(toScenarioFormValues(savedChanges))}
      />
      {isSaveOpen && changes && (
        <SaveScenarioSheet
          changes={changes}
          basis={profile.basis}
          onClose={() => setIsSaveOpen(false)}
        />
      )}
    </PlannerScreen>
  );
}
