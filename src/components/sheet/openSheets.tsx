import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';

const OpenSheetCountContext = createContext(0);
const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function OpenSheetsProvider({ children }: { children: ReactNode }) {
    const [openSheetCount, setOpenSheetCount] = useState(0);
    return (
        <SetOpenSheetCountContext value={setOpenSheetCount}>
            <OpenSheetCountContext value={openSheetCount}>{children}</OpenSheetCountContext>
        </SetOpenSheetCountContext>
    );
}

/** While a sheet is open, screens are hidden from screen readers and navigation gestures are off. */
export function useHasOpenSheet(): boolean {
    return use(OpenSheetCountContext) > 0;
}

export function useOpenSheetRegistration() {
    const setOpenSheetCount = use(SetOpenSheetCountContext);
    useEffect(() => {
        setOpenSheetCount?.((count) => count + 1);
        return () => setOpenSheetCount?.((count) => count - 1);
    }, [setOpenSheetCount]);
}
