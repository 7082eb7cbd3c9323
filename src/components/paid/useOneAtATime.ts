import { useRef, useState } from 'react';

interface OneAtATime<Name> {
  /** The name of the work that is under way, for its spinner. */
  running: Name | null;
  /** Ignored while other work runs. */
  run: (name: Name, work: () => Promise<void>) => void;
}

/** For work that opens a sheet of the system's, which must not open twice. */
export const useOneAtATime = <Name>(): OneAtATime<Name> => {
  const [running, setRunning] = useState<Name | null>(null);
  // State alone would let two taps in one frame through.
  const busy = useRef(false);

  return {
    running,
    run: (name, work) => {
      if (busy.current) return;
      busy.current = true;
      setRunning(name);
      void work().finally(() => {
        busy.current = false;
        setRunning(null);
      });
    },
  };
};
