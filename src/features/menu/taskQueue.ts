/** Returns a function that runs its tasks in order, at most `maxConcurrency` at a time. */
export function createTaskQueue(maxConcurrency: number) {
    const queuedTasks: (() => Promise<void>)[] = [];
    let runningCount = 0;

    function runNextTask() {
        const task = runningCount < maxConcurrency && queuedTasks.shift();
        if (task) {
            runningCount++;
            void task().finally(() => {
                runningCount--;
                runNextTask();
            });
        }
    }

    return function enqueueTask(task: () => Promise<void>) {
        queuedTasks.push(task);
        runNextTask();
    };
}
