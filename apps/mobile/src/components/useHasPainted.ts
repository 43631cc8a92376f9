import { useEffect, useState } from 'react';

/** False until the component's first frame is on screen. Gates work that must not delay it. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    // A frame callback runs before its frame is drawn, so the second one follows a paint.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);

  return hasPainted;
}
