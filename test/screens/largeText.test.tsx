import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { CounterRow } from '@/components/ui/CounterRow';
import { ListRow } from '@/components/ui/ListRow';
import { setUpNativeStyles } from '@/test/support/nativeStyles';
import { renderApp } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderComponent';
import { measureElement, WINDOW_SIZE } from '@/test/support/yogaLayout';

setUpNativeStyles();
Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale: 2 } });

async function measureTextWidth(text: string) {
  return (await measureElement(screen.getByText(text))).width;
}

test("a header's overline has the whole row", async () => {
  await renderApp('/planner/wellness');

  expect(await measureTextWidth('Only you see this')).toBe(328);
});

test('a wide badge leaves the whole row to the title', async () => {
  await renderComponent(
    <ListRow title="Sam Carter" trailing={<Badge label="Waiting for an answer" />} />,
  );

  expect(await measureTextWidth('Sam Carter')).toBe(332);
});

test("a banner's action leaves the whole row to the message", async () => {
  const action = { label: 'Open draft', onPress: jest.fn() };
  await renderComponent(<Banner message="Not published" action={action} />);

  expect(await measureTextWidth('Not published')).toBeGreaterThan(300);
});

test('four counters take two rows', async () => {
  const labels = ['Yes', 'No', 'Pending', 'No-show'];
  const counters = labels.map((label) => ({ label, value: 1, onPress: jest.fn() }));
  await renderComponent(<CounterRow counters={counters} />);

  const { width } = await measureElement(screen.getByRole('checkbox', { name: '1 Yes' }));

  expect(width).toBe(180);
});
