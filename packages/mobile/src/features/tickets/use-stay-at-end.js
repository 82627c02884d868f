import { useCallback, useEffect, useRef } from 'react';

const NEAR_END = 80;

/**
 * Props for a FlatList that keep its last item in view as it grows or the keyboard opens, until
 * the reader scrolls back. A new last item that `isOwn` brings them to the end again.
 */
export function useStayAtEnd({ lastId, isOwn }) {
  const ref = useRef(null);
  const seen = useRef({ following: true, offset: 0, height: 0 }).current;

  const follow = useCallback(() => {
    if (!lastId || !seen.following) return;
    ref.current?.scrollToOffset({ offset: seen.height, animated: false });
  }, [lastId, seen]);

  useEffect(() => {
    if (isOwn) seen.following = true;
    follow();
  }, [follow, isOwn, seen]);

  return {
    ref,
    onLayout: follow,
    onContentSizeChange(width, height) {
      seen.height = height;
      follow();
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (below < NEAR_END) seen.following = true;
      else if (contentOffset.y < seen.offset) seen.following = false;
      seen.offset = contentOffset.y;
    },
  };
}
