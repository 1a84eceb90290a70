import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { Sheet } from '@/components/ui/Sheet';
import { useDeviceStore } from '@/store/useDeviceStore';
import { setUpNativeStyles } from '@/test/support/nativeStyles';
import { createPatternWrite } from '@/test/support/patterns';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';
import { renderComponent } from '@/test/support/renderComponent';
import { measureElement, WINDOW_SIZE } from '@/test/support/yogaLayout';

setUpNativeStyles();
Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale: 1 } });

async function openCalendar() {
  await seedPlannerRecords([createPatternWrite()]);
  await renderApp('/planner/calendar');
}

function measureScrollView() {
  return measureElement(screen.root.find(({ type }) => String(type) === 'RCTScrollView'));
}

describe('class names', () => {
  test.each([
    ['light', '#0A1628'],
    ['dark', '#F1F3F7'],
  ] as const)('text follows a change to the %s theme', async (themePreference, expectedColor) => {
    await renderApp('/planner/more');

    await act(async () => useDeviceStore.setState({ themePreference }));

    expect(screen.getByText('My swing')).toHaveStyle({ color: expectedColor });
  });

  test('a control keeps its class styles while pressed', async () => {
    await renderApp('/planner/more');
    const tab = screen.getByRole('tab', { name: 'Planner' });

    await fireEventAsync(tab, 'pressIn');

    expect(tab).toHaveStyle({ opacity: 0.8, minHeight: 44, backgroundColor: '#0A1628' });
  });
});

describe('layout', () => {
  test('the side switch leaves room for the screen title', async () => {
    await renderApp('/planner/more');

    const { width } = await measureElement(screen.getByRole('heading', { name: 'More' }));

    expect(width).toBeGreaterThan(160);
  });

  test('the view switch leaves room for the month name', async () => {
    await openCalendar();

    const { width } = await measureElement(screen.getByText('Mar 2027'));

    expect(width).toBeGreaterThan(120);
  });

  test('a sheet is only as tall as its content', async () => {
    await renderComponent(
      <Sheet title="Edit" onClose={jest.fn()}>
        <AppText>One line</AppText>
      </Sheet>,
    );

    expect((await measureScrollView()).height).toBe(36);
  });

  test('a sheet with long content stays inside the safe area', async () => {
    await renderComponent(
      <Sheet title="Edit" onClose={jest.fn()}>
        <AppText>{'Many lines. '.repeat(300)}</AppText>
      </Sheet>,
    );

    expect((await measureScrollView()).height).toBe(567);
  });

  test('a confirmation is only as tall as its content', async () => {
    const confirmation = { title: 'Delete?', message: 'Sure?', confirmLabel: 'Delete' };
    await renderComponent(
      <ConfirmationDialog confirmation={{ ...confirmation, onAnswer: jest.fn() }} />,
    );

    expect((await measureScrollView()).height).toBe(222);
  });
});
