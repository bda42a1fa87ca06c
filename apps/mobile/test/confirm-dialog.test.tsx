import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ConfirmDialog } from '../src/ui/confirm-dialog';

test('confirms once, and on iOS only after the native dismissal', async () => {
  const onConfirm = jest.fn();
  await render(
    <ConfirmDialog title="Title" message="Message" confirmLabel="Delete" onConfirm={onConfirm} onClose={jest.fn()} />,
  );
  const renderModal = jest.spyOn(Modal.prototype, 'render');
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  if (Platform.OS === 'ios') {
    const { visible, onDismiss } = renderModal.mock.contexts.at(-1).props;
    expect({ visible, confirmationCount: onConfirm.mock.calls.length }).toEqual({
      visible: false,
      confirmationCount: 0,
    });
    onDismiss();
  }
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
