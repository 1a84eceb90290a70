import {
  createScenarioSchema,
  payFormSchema,
  type PayFormValues,
  toPayFormValues,
} from '@/domain/payForms';
import { createPayProfile } from '@/test/support/payRecords';

function parsePayForm(values: Partial<PayFormValues>) {
  return payFormSchema.safeParse({ ...toPayFormValues(createPayProfile()), ...values });
}

function parseScenario(values: object) {
  return createScenarioSchema(createPayProfile()).safeParse({
    rateDelta: '',
    extraSwings: 0,
    unpaidDays: '',
    ...values,
  });
}

test('a profile is unchanged by a round trip through the form', () => {
  const profile = createPayProfile({
    superRate: 0.115,
    savingsPct: 0.07,
    travelRate: 200,
    taxBrackets: [{ from: 0, rate: 0.3 }],
  });

  expect(payFormSchema.parse(toPayFormValues(profile))).toEqual(profile);
});

test.each<[Partial<PayFormValues>, string]>([
  [{ dayRate: '10,001' }, 'Enter an amount from $0 to $10,000.'],
  [{ travelRate: '-1' }, 'Enter an amount from $0 to $10,000.'],
  [{ superRate: '101%' }, 'Enter a rate from 0% to 100%.'],
  [{ basis: 'hourly', hourlyRate: '60', usualShiftHours: '25' }, 'Enter from 1 to 24 hours.'],
  [{ basis: 'salary', annualSalary: 'lots' }, 'Enter an amount from $0 to $5,000,000.'],
  [
    {
      taxBrackets: [
        { from: '500', rate: '10' },
        { from: '500', rate: '20' },
      ],
    },
    'Enter more than $500.',
  ],
])('%j is refused with its range', (values, expectedMessage) => {
  expect(parsePayForm(values).error?.issues.map(({ message }) => message)).toEqual([
    expectedMessage,
  ]);
});

test('a field that the basis hides does not block saving', () => {
  expect(parsePayForm({ basis: 'salary', annualSalary: '150000', dayRate: 'abc' }).success).toBe(
    true,
  );
});

test.each(['', '+', '-$'])('the unfinished rate change "%s" is 0', (rateDelta) => {
  expect(parseScenario({ rateDelta }).data?.rateDelta).toBe(0);
});

test.each([
  [{ rateDelta: '-1001' }, 'Enter a change from −$1,000 to +$9,000.'],
  [{ unpaidDays: '1.5' }, 'Enter whole days from 0 to 366.'],
])('the scenario %j is refused with its range', (values, expectedMessage) => {
  expect(parseScenario(values).error?.issues[0].message).toBe(expectedMessage);
});
