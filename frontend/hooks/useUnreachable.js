import { useEffect, useState } from 'react';
import { onLive } from '../services/live';

/** True from a failed attempt to reach the server until the next one that works. */
export function useUnreachable() {
  const [unreachable, setUnreachable] = useState(false);
  useEffect(() => onLive('unreachable', () => setUnreachable(true)), []);
  useEffect(() => onLive('connect', () => setUnreachable(false)), []);
  return unreachable;
}
