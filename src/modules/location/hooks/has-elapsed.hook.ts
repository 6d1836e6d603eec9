import { useEffect, useReducer } from 'react';

/** Whether `durationMs` has passed since `startedAt`. Re-renders the caller at that moment. */
export function useHasElapsed(
  startedAt: number | null,
  durationMs: number,
): boolean {
  const [renderCount, requestRender] = useReducer(count => count + 1, 0);
  const deadline = startedAt === null ? null : startedAt + durationMs;
  const hasElapsed = deadline !== null && Date.now() >= deadline;

  // `renderCount` schedules the timer again if it fires before the clock reaches the deadline.
  useEffect(() => {
    if (deadline === null || hasElapsed) {
      return;
    }
    const timer = setTimeout(requestRender, deadline - Date.now());
    return () => clearTimeout(timer);
  }, [deadline, hasElapsed, renderCount]);

  return hasElapsed;
}
