import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

const ROW_HEIGHT = 100;
const VIEWPORT = { width: 390, height: 750 };
const ROWS = Array.from({ length: 100 }, (_, index) => ({ index }));

function listMountedIndexes() {
  return screen.getAllByText(/\d/).map(({ props }) => props.children);
}

function fireLayout(element, y, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: VIEWPORT.width, height } } });
}

/** Reports the layout of each row as it mounts, for `durationMs`. */
async function layOutRows(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    for (const row of screen.getAllByText(/\d/)) fireLayout(row, row.props.children * ROW_HEIGHT, ROW_HEIGHT);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

/** Leaves rows 10 to 17 in the viewport. */
async function renderScrolledList() {
  jest.useFakeTimers();
  render(<VirtualList aria-label="List" data={ROWS} renderItem={({ index }) => <Text>{index}</Text>} />);
  const list = screen.getByLabelText('List');
  const contentSize = { width: VIEWPORT.width, height: ROWS.length * ROW_HEIGHT };
  fireLayout(list, 0, VIEWPORT.height);
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  await layOutRows(200);
  fireEvent.scroll(list, {
    timeStamp: 1000,
    nativeEvent: { contentOffset: { x: 0, y: 1020 }, contentSize, layoutMeasurement: VIEWPORT },
  });
}

it('mounts rows beyond the viewport while it scrolls', async () => {
  await renderScrolledList();

  await layOutRows(400);

  expect(listMountedIndexes()).toContain(25);
});

it('keeps only the visible rows mounted after a scroll', async () => {
  await renderScrolledList();

  await layOutRows(1000);

  expect(listMountedIndexes()).toEqual([10, 11, 12, 13, 14, 15, 16, 17]);
});
