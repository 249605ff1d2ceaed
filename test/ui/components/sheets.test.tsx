import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { AppText, BottomSheet, DeleteRow, MultiChoiceSheet } from '../../../src/ui/components';

function SiblingSheets({ isFirstOpen }: { readonly isFirstOpen: boolean }): ReactElement {
  return (
    <>
      <BottomSheet isOpen={isFirstOpen} title="First" onClose={jest.fn()}>
        {null}
      </BottomSheet>
      <BottomSheet isOpen title="Second" onClose={jest.fn()}>
        {null}
      </BottomSheet>
    </>
  );
}

describe('BottomSheet', () => {
  test('closes on the Android back button', () => {
    const onClose = jest.fn();
    render(
      <BottomSheet isOpen title="Sheet" onClose={onClose}>
        {null}
      </BottomSheet>,
    );

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('presents one of two open siblings', () => {
    render(<SiblingSheets isFirstOpen />);

    expect(screen.getByText('First')).toBeOnTheScreen();
    expect(screen.queryByText('Second')).toBeNull();
  });

  test('presents the queued sibling once the first closes', () => {
    render(<SiblingSheets isFirstOpen />);

    screen.rerender(<SiblingSheets isFirstOpen={false} />);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('presents a nested sheet over its parent', () => {
    render(
      <BottomSheet isOpen title="Parent" onClose={jest.fn()}>
        <BottomSheet isOpen title="Child" onClose={jest.fn()}>
          <AppText>Nested content</AppText>
        </BottomSheet>
      </BottomSheet>,
    );

    expect(screen.getByText('Nested content')).toBeOnTheScreen();
  });
});

describe('MultiChoiceSheet', () => {
  test('disables only the unselected options at maxCount', () => {
    const options = [
      { value: 'a', label: 'Flow' },
      { value: 'b', label: 'Level' },
    ];

    render(
      <MultiChoiceSheet
        isOpen
        title="Tags"
        options={options}
        values={['a']}
        maxCount={1}
        onChange={jest.fn()}
        onClose={jest.fn()}
      />,
    );

    expect(screen.getByRole('checkbox', { name: 'Flow' })).toBeEnabled();
    expect(screen.getByRole('checkbox', { name: 'Level' })).toBeDisabled();
  });
});

describe('DeleteRow', () => {
  test('names the consequence before it deletes', () => {
    const onConfirm = jest.fn();
    render(
      <DeleteRow
        label="Delete tag"
        title="Delete Flow?"
        message="Its history remains."
        onConfirm={onConfirm}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Delete tag' }));

    expect(screen.getByText('Its history remains.')).toBeOnTheScreen();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
