import { useMemo, useState } from 'react';

export interface SheetController {
    /** Render the sheet only while this is true, so that each opening starts with fresh state. */
    isMounted: boolean;
    isClosing: boolean;
    open: () => void;
    /** Starts the closing animation. */
    close: () => void;
    /** Called by `Sheet` when the closing animation ends. */
    unmount: () => void;
}

export function useSheet(): SheetController {
    const [status, setStatus] = useState<'closed' | 'open' | 'closing'>('closed');
    const commands = useMemo(
        () => ({
            open: () => setStatus((current) => (current === 'closed' ? 'open' : current)),
            close: () => setStatus((current) => (current === 'open' ? 'closing' : current)),
            unmount: () => setStatus('closed')
        }),
        []
    );
    return { isMounted: status !== 'closed', isClosing: status === 'closing', ...commands };
}
