import { useRef, useState } from 'react';

/** Runs one task at a time. The ref stops a second tap that arrives before React has rendered `isRunning`. */
export function useExclusiveTask() {
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    function runTask(task: () => Promise<unknown>) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        void task().finally(() => {
            isRunningRef.current = false;
            setIsRunning(false);
        });
    }

    return [isRunning, runTask] as const;
}
