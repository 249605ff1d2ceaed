import { render, screen } from '@testing-library/react-native';
import { Text, type LayoutChangeEvent } from 'react-native';

import { VirtualList } from '../../../src/ui/components';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 48 } } };

function NameList({ names }: { names: string[] }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout && element.parent) element = element.parent;
  return element.props.onLayout as (event: Pick<LayoutChangeEvent, 'nativeEvent'>) => void;
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(<NameList names={['Flow', 'Level', 'Pressure']} />);
  const handleLayout = findLayoutHandler('Pressure');

  screen.rerender(<NameList names={['Flow']} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
