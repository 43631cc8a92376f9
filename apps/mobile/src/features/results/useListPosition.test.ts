import { renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';

import { useListPosition } from './useListPosition';

const ALL_ROUTES = range(12).map((index) => ({ key: String(index) }));
const INITIAL_ROUTES = ALL_ROUTES.slice(10, 11);

function openList(sortOrder = 'departure') {
  const list = { scrollToOffset: jest.fn(), scrollToIndex: jest.fn() };
  const { result, rerender } = renderHook(
    (props) => useListPosition(props.routes ?? INITIAL_ROUTES, props.sortOrder ?? sortOrder, false),
    { initialProps: {} },
  );
  const listProps = result.current;
  listProps.ref.current = list;
  listProps.onContentSizeChange(390, 400);
  return { list, listProps, rerender };
}

describe('useListPosition', () => {
  it('returns to the top when the sort order changes', () => {
    const { list, rerender } = openList();

    rerender({ sortOrder: 'fare' });

    expect(list.scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });

  it('does not scroll when later routes are added', () => {
    const { list, rerender } = openList();

    rerender({ routes: ALL_ROUTES.slice(10) });

    expect(list.scrollToIndex).not.toHaveBeenCalled();
  });

  it.each([
    ['departure', 7],
    ['fare', 0],
  ])('in %s order scrolls to index %i when ten earlier routes are added', (sortOrder, index) => {
    const { list, rerender } = openList(sortOrder);

    rerender({ routes: ALL_ROUTES.slice(0, 11) });

    expect(list.scrollToIndex).toHaveBeenCalledWith({ index, animated: false });
  });

  it('repeats the scroll to an unmeasured index only until the content reaches it', () => {
    const { list, listProps } = openList();

    listProps.onScrollToIndexFailed({ index: 7, averageItemLength: 100 });
    [600, 800, 1200].forEach((height) => listProps.onContentSizeChange(390, height));

    expect(list.scrollToOffset.mock.calls.map(([{ offset }]) => offset)).toEqual([700, 700, 700]);
  });
});
