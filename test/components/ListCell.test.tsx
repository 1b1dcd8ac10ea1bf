import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/layout/ListCell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 64 } } };

test('a layout event that arrives after an unmount is dropped', () => {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={onLayout} />);
  const deliverEvent = screen.getByTestId('cell').props.onLayout;
  screen.unmount();

  deliverEvent(layoutEvent);

  expect(onLayout).not.toHaveBeenCalled();
});

test('a layout event that arrives after recycling goes to the new index’s handler', () => {
  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" index={19} onLayout={oldHandler} />);
  const deliverEvent = screen.getByTestId('cell').props.onLayout;
  screen.rerender(<ListCell testID="cell" index={2} onLayout={newHandler} />);

  deliverEvent(layoutEvent);

  expect([oldHandler.mock.calls, newHandler.mock.calls]).toEqual([[], [[layoutEvent]]]);
});
