/** Resolves to whether `operation` succeeded, and never rejects. */
export function settleToBoolean(operation: Promise<unknown>): Promise<boolean> {
    return operation.then(
        () => true,
        () => false
    );
}
