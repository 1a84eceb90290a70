/** The input rules of the pay profile and scenario forms. Percentages become fractions here. */
import { z } from 'zod';

import { createNumberSchema } from '@/domain/numberInput';
import { getPayRate, type ScenarioChanges } from '@/domain/payForecast';
import { allowBlankText } from '@/domain/textInput';
import type { PayProfile, TaxBracket } from '@/types/planner';
import { formatRate } from '@/utils/formatMoney';

export const MAX_TAX_BRACKET_COUNT = 10;
export const MAX_EXTRA_SWINGS = 52;
const MAX_UNPAID_DAYS = 366;
const MAX_RATES: Record<PayProfile['basis'], number> = {
  dayRate: 10_000,
  hourly: 1000,
  salary: 5_000_000,
};

export const DEFAULT_PAY_SETTINGS: Omit<PayProfile, 'taxYear'> = {
  basis: 'dayRate',
  dayRate: 0,
  hourlyRate: 0,
  annualSalary: 0,
  usualShiftHours: 12,
  travelRate: null,
  superRate: 0.12,
  savingsPct: 0.1,
  taxBrackets: null,
  includesLevyAndOffset: true,
  hasStudyLoan: false,
  isLeavePaid: false,
};

function createDollarSchema(max: number): z.ZodType<number, string> {
  return createNumberSchema({
    min: 0,
    max,
    message: `Enter an amount from $0 to ${formatRate(max)}.`,
  });
}

const percentageSchema = createNumberSchema({
  min: 0,
  max: 100,
  message: 'Enter a rate from 0% to 100%.',
}).transform((percentage) => percentage / 100);
const dayRateSchema = createDollarSchema(MAX_RATES.dayRate);
const hourlyRateSchema = createDollarSchema(MAX_RATES.hourly);
const salarySchema = createDollarSchema(MAX_RATES.salary);
const travelRateSchema = allowBlankText(dayRateSchema);
const shiftHoursSchema = createNumberSchema({
  min: 1,
  max: 24,
  message: 'Enter from 1 to 24 hours.',
});

const taxBracketsSchema = z
  .array(z.object({ from: salarySchema, rate: percentageSchema }))
  .superRefine((brackets, context) => {
    brackets.forEach(({ from }, index) => {
      if (index > 0 && from <= brackets[index - 1].from) {
        context.addIssue({
          code: 'custom',
          path: [index, 'from'],
          message: `Enter more than ${formatRate(brackets[index - 1].from)}.`,
        });
      }
    });
  });

// A field that the chosen basis hides must not block saving, so each one falls back to its default.
const anyBasisSchema = z.object({
  dayRate: dayRateSchema.catch(DEFAULT_PAY_SETTINGS.dayRate),
  hourlyRate: hourlyRateSchema.catch(DEFAULT_PAY_SETTINGS.hourlyRate),
  annualSalary: salarySchema.catch(DEFAULT_PAY_SETTINGS.annualSalary),
  usualShiftHours: shiftHoursSchema.catch(DEFAULT_PAY_SETTINGS.usualShiftHours),
  travelRate: travelRateSchema.catch(DEFAULT_PAY_SETTINGS.travelRate),
  superRate: percentageSchema,
  savingsPct: percentageSchema,
  taxYear: z.number(),
  // No rows means the tax year's published brackets.
  taxBrackets: taxBracketsSchema.transform((brackets) => (brackets.length > 0 ? brackets : null)),
  includesLevyAndOffset: z.boolean(),
  hasStudyLoan: z.boolean(),
  isLeavePaid: z.boolean(),
});

export const payFormSchema = z.discriminatedUnion('basis', [
  anyBasisSchema.extend({
    basis: z.literal('dayRate'),
    dayRate: dayRateSchema,
    travelRate: travelRateSchema,
  }),
  anyBasisSchema.extend({
    basis: z.literal('hourly'),
    hourlyRate: hourlyRateSchema,
    usualShiftHours: shiftHoursSchema,
    travelRate: travelRateSchema,
  }),
  anyBasisSchema.extend({ basis: z.literal('salary'), annualSalary: salarySchema }),
]);

export type PayFormValues = z.input<typeof payFormSchema>;

/** Returns "11.5" for 0.115, without the binary rounding error of multiplying by 100. */
export function toPercentageText(fraction: number): string {
  return String(Number((fraction * 100).toFixed(4)));
}

export function toTaxBracketValues(brackets: TaxBracket[]): PayFormValues['taxBrackets'] {
  return brackets.map(({ from, rate }) => ({
    from: from.toLocaleString('en-AU'),
    rate: toPercentageText(rate),
  }));
}

export function toPayFormValues(profile: PayProfile): PayFormValues {
  return {
    ...profile,
    dayRate: String(profile.dayRate || ''),
    hourlyRate: String(profile.hourlyRate || ''),
    annualSalary: String(profile.annualSalary || ''),
    usualShiftHours: String(profile.usualShiftHours),
    travelRate: String(profile.travelRate ?? ''),
    superRate: toPercentageText(profile.superRate),
    savingsPct: toPercentageText(profile.savingsPct),
    taxBrackets: toTaxBracketValues(profile.taxBrackets ?? []),
  };
}

export interface ScenarioFormValues {
  rateDelta: string;
  extraSwings: number;
  unpaidDays: string;
}

/** Reads text with no digit yet, such as "" or "+$", as 0, so that typing starts without an error. */
function treatUnfinishedAsZero(schema: z.ZodType<number, string>): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (/^[\s+−$.-]*$/.test(text) ? '0' : text))
    .pipe(schema);
}

/** rateDelta must leave the profile's rate within its range. */
export function createScenarioSchema(
  profile: PayProfile,
): z.ZodType<ScenarioChanges, ScenarioFormValues> {
  const rate = getPayRate(profile);
  const maxRateDelta = MAX_RATES[profile.basis] - rate;
  return z.object({
    rateDelta: treatUnfinishedAsZero(
      createNumberSchema({
        min: -rate,
        max: maxRateDelta,
        message: `Enter a change from −${formatRate(rate)} to +${formatRate(maxRateDelta)}.`,
      }),
    ),
    extraSwings: z.number(),
    unpaidDays: treatUnfinishedAsZero(
      createNumberSchema({
        min: 0,
        max: MAX_UNPAID_DAYS,
        isInteger: true,
        message: `Enter whole days from 0 to ${MAX_UNPAID_DAYS}.`,
      }),
    ),
  });
}

export function toScenarioFormValues({
  rateDelta,
  extraSwings,
  unpaidDays,
}: ScenarioChanges): ScenarioFormValues {
  return {
    rateDelta: rateDelta > 0 ? `+${rateDelta}` : String(rateDelta || ''),
    extraSwings,
    unpaidDays: String(unpaidDays || ''),
  };
}
