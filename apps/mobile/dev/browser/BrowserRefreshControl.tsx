import { useRef, type ReactNode } from 'react';
import { ActivityIndicator, type RefreshControlProps } from 'react-native';

const PULL_DISTANCE = 80;

/** Refreshes on a downward drag of the mouse or a finger. */
export function BrowserRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const startYRef = useRef(0);

  function endDrag(endY = 0): void {
    if (endY - startYRef.current > PULL_DISTANCE) onRefresh?.();
  }

  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
        userSelect: 'none',
      }}
      onPointerDown={({ clientY }) => (startYRef.current = clientY)}
      onMouseUp={({ clientY }) => endDrag(clientY)}
      onTouchEnd={({ changedTouches }) => endDrag(changedTouches[0]?.clientY)}
    >
      {refreshing && <ActivityIndicator color={tintColor} />}
      {children}
    </div>
  );
}
