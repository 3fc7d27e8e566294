import { useEffect, useState } from 'react';
import { useServices } from './useServices';

// Counts down to a deadline, because timers pause while the user is in the mail app.
export function useCountdown() {
  const { clock } = useServices();
  const [{ deadline, now }, setTimes] = useState({ deadline: 0, now: 0 });

  useEffect(() => {
    if (now >= deadline) return undefined;
    const timer = setTimeout(() => setTimes({ deadline, now: clock.now() }), 1000);
    return () => clearTimeout(timer);
  }, [clock, deadline, now]);

  function startCountdown(seconds) {
    const startTime = clock.now();
    setTimes({ deadline: startTime + seconds * 1000, now: startTime });
  }

  return { secondsLeft: Math.max(0, Math.ceil((deadline - now) / 1000)), startCountdown };
}
