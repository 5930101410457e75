export function createEmitter<Value>() {
    const listeners = new Set<(value: Value) => void>();
    return {
        subscribe(listener: (value: Value) => void) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emit(value: Value) {
            [...listeners].forEach((listener) => listener(value));
        }
    };
}

/** A value that notifies its subscribers when it changes. */
export function createObservable<Value>(initialValue: Value) {
    const { subscribe, emit } = createEmitter<Value>();
    let currentValue = initialValue;
    return {
        subscribe,
        getValue: () => currentValue,
        setValue(value: Value) {
            if (value !== currentValue) {
                currentValue = value;
                emit(value);
            }
        }
    };
}
