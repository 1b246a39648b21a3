import { act, fireEvent, render, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Text } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import TrendChart from './TrendChart';

test('a drag renders the tooltip without rendering the chart again', () => {
  const getLabel = jest.fn(String);
  render(
    <TrendChart
      values={times(730)}
      formatTick={String}
      getLabel={getLabel}
      renderTooltip={index => <Text>Point {index}</Text>}
    />,
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 800, height: 300 } },
  });
  getLabel.mockClear();

  act(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { x: 100 },
      { x: 200 },
      { x: 800 },
      { x: 800 },
    ]),
  );

  expect(screen.getByText('Point 729')).toBeOnTheScreen();
  expect(getLabel).not.toHaveBeenCalled();
});
