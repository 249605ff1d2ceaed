import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  AdvancedGroup,
  ChoiceRow,
  Fieldset,
  InputRow,
  RaisedButton,
  SwitchRow,
  ValueRow,
  type ChoiceOption,
} from '../../../src/ui/components';

function createOptions(optionCount: number): ChoiceOption<number>[] {
  return Array.from({ length: optionCount }, (_, index) => ({ value: index, label: `Option ${index}` }));
}

describe('ChoiceRow', () => {
  test('shows four options as segments', () => {
    render(<ChoiceRow label="Order" options={createOptions(4)} value={2} onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { name: 'Option 2' })).toBeChecked();
  });

  test('selects one of five options from a sheet', () => {
    const onChange = jest.fn();
    render(<ChoiceRow label="Order" options={createOptions(5)} value={2} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: /Order/ }));
    fireEvent.press(screen.getByRole('radio', { name: 'Option 0' }));

    expect(onChange).toHaveBeenCalledWith(0);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('filters a long list by the search query', async () => {
    render(<ChoiceRow label="Order" options={createOptions(400)} value={2} onChange={jest.fn()} />);
    fireEvent.press(screen.getByRole('button', { name: /Order/ }));

    fireEvent.changeText(screen.getByLabelText('Search'), '399 opt');

    expect(await screen.findByRole('radio')).toHaveAccessibleName('Option 399');
  });
});

describe('Fieldset', () => {
  test('disables the controls inside it', () => {
    render(
      <Fieldset isDisabled>
        <InputRow label="Name" value="" onChangeText={jest.fn()} />
        <SwitchRow label="Writable" value onChange={jest.fn()} />
        <RaisedButton label="Test read" onPress={jest.fn()} />
      </Fieldset>,
    );

    expect(screen.getByLabelText('Name')).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Writable' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Test read' })).toBeDisabled();
  });
});

describe('AdvancedGroup', () => {
  test('starts collapsed', () => {
    render(
      <AdvancedGroup>
        <ValueRow label="Unit ID" />
      </AdvancedGroup>,
    );

    expect(screen.queryByText('Unit ID')).toBeNull();
  });

  test('stays expanded after the error that expanded it is corrected', () => {
    render(
      <AdvancedGroup hasError>
        <ValueRow label="Unit ID" />
      </AdvancedGroup>,
    );

    screen.rerender(
      <AdvancedGroup>
        <ValueRow label="Unit ID" />
      </AdvancedGroup>,
    );

    expect(screen.getByText('Unit ID')).toBeOnTheScreen();
  });
});

describe('RaisedButton', () => {
  test('ignores a press while busy', () => {
    const onPress = jest.fn();
    render(<RaisedButton label="Send" isBusy onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});
