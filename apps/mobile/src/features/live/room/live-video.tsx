import { SECOND } from '@huoyuan/domain/time';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { usePorts } from '../../../data/ports';
import { VideoPlayer } from '../../../ui/video-player';

// On a fast link Chromium often fails to join a live stream, and succeeds on being asked again.
const QUICK_RETRIES = 20;
const QUICK_RETRY_MS = 50;
const SLOW_RETRY_MS = SECOND;

const LONGEST_STALL_MS = 12 * SECOND;

/** Plays a live stream. After an error, a stall or time in the background, it joins afresh. */
export function LiveVideo({ uri, muted }: { uri: string; muted: boolean }): ReactNode {
  const { foreground } = usePorts();
  const [attempt, setAttempt] = useState(0);
  const lastGoodAttempt = useRef(-1);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const player = useRef({ position: 0, hasFailed: false });

  const rejoinIn = useCallback((delay: number) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setAttempt((count) => count + 1), delay);
  }, []);

  useEffect(() => {
    player.current = { position: 0, hasFailed: false };
    rejoinIn(LONGEST_STALL_MS);
    return () => clearTimeout(timer.current);
  }, [attempt, rejoinIn]);

  useEffect(() => foreground.subscribe((active) => active && rejoinIn(0)), [foreground, rejoinIn]);

  function noteProgress(position: number): void {
    if (player.current.hasFailed || position === player.current.position) return;
    player.current.position = position;
    lastGoodAttempt.current = attempt;
    rejoinIn(LONGEST_STALL_MS);
  }

  function retry(): void {
    player.current.hasFailed = true;
    rejoinIn(attempt - lastGoodAttempt.current < QUICK_RETRIES ? QUICK_RETRY_MS : SLOW_RETRY_MS);
  }

  return (
    <VideoPlayer
      key={attempt}
      uri={uri}
      muted={muted}
      onProgress={({ currentTime }) => noteProgress(currentTime)}
      onError={retry}
    />
  );
}
