import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { ModalFrame } from '@/components/ui/ModalFrame';
import { Sheet } from '@/components/ui/Sheet';
import { requestConfirmation, showToast } from '@/store/useOverlayStore';
import { modalViolations } from '@/test/support/fakeModal';
import { pressButton } from '@/test/support/interactions';
import { renderComponent } from '@/test/support/renderComponent';

function EditSheet({ hasUnsavedChanges }: { hasUnsavedChanges?: boolean }) {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <Sheet title="Edit" hasUnsavedChanges={hasUnsavedChanges} onClose={() => setIsOpen(false)}>
      {null}
    </Sheet>
  );
}

test('Discard closes the confirmation and then the sheet under it', async () => {
  await renderComponent(<EditSheet hasUnsavedChanges />);
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
});

test('two stacked sheets can unmount together', async () => {
  await renderComponent(
    <Sheet title="Member" onClose={jest.fn()}>
      <EditSheet />
    </Sheet>,
  );

  await screen.rerenderAsync(<></>);

  expect(modalViolations).toEqual([]);
});

test('of three sheets that mount together, the innermost shows a toast', async () => {
  await renderComponent(
    <Sheet title="Options" onClose={jest.fn()}>
      <Sheet title="Member" onClose={jest.fn()}>
        <EditSheet />
      </Sheet>
    </Sheet>,
  );

  await act(async () => showToast({ message: 'Saved' }));

  const editFrame = screen
    .UNSAFE_getAllByType(ModalFrame)
    .find(({ props }) => props.label === 'Edit')!;
  expect(within(editFrame).getByText('Saved')).toBeOnTheScreen();
});

test('a confirmation opens straight after another is answered', async () => {
  await renderComponent(<EditSheet />);
  await act(async () => {
    void requestConfirmation({ title: 'First', message: '', confirmLabel: 'Next' }).then(() =>
      requestConfirmation({ title: 'Second', message: '', confirmLabel: 'Done' }),
    );
  });

  await pressButton('Next');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test("Android's back button asks before closing a sheet with unsaved changes", async () => {
  await renderComponent(<EditSheet hasUnsavedChanges />);

  await act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await renderComponent(<EditSheet />);

  await fireEventAsync(screen.getByText('Edit'), 'accessibilityEscape');

  expect(screen.queryByText('Edit')).not.toBeOnTheScreen();
});

test('a sheet closes the keyboard of the screen under it', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  const visibilitySpy = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await renderComponent(<EditSheet />);

  expect(dismissSpy).toHaveBeenCalledTimes(1);
  visibilitySpy.mockRestore();
});
