import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Keyboard, KeyboardAvoidingView, Platform, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/store/useOverlayStore';
import { renderComponent } from '@/test/support/renderComponent';

type FocusedInput = ReturnType<typeof TextInput.State.currentlyFocusedInput>;

/** Shortens a form to 300 points, with a focused input of 50 at inputTop. Returns the scrolls. */
async function openKeyboard(inputTop: number) {
  const input: Pick<FocusedInput, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 328, 50),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as FocusedInput);
  const scrollToMock = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await renderComponent(<FormScrollView testID="form" />);
  await fireEventAsync(screen.getByTestId('form'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  return scrollToMock.mock.calls.flat();
}

test('a form scrolls on iOS to an input that the keyboard covers', async () => {
  expect(await openKeyboard(500)).toEqual(Platform.OS === 'ios' ? [{ y: 282 }] : []);
});

test('a form does not scroll for an input above the keyboard', async () => {
  expect(await openKeyboard(100)).toEqual([]);
});

test('a toast shows at the top while the keyboard is open', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await renderComponent(<OverlayHost hostId="root" toastPosition="bottom" />);

  await act(async () => showToast({ message: 'New code sent' }));

  expect(screen.UNSAFE_getByProps({ role: 'alert' }).props.style).toContainEqual({ top: 59 });
});

test("the screen under a sheet ignores the sheet's keyboard", async () => {
  await renderComponent(
    <Screen header={<OverlayHost hostId="root" toastPosition="bottom" />}>
      <Sheet title="Edit" onClose={jest.fn()}>
        {null}
      </Sheet>
    </Screen>,
  );

  const [screenView, sheetView] = screen.UNSAFE_getAllByType(KeyboardAvoidingView);

  expect([screenView.props.enabled, sheetView.props.enabled]).toEqual([false, true]);
});
