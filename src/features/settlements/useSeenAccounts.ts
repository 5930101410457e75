import { useMemo, useState } from 'react';

import type { Settlement } from '@/api/schemas';

/** The sorted accounts of every row loaded since mount, under any filter. The server has no call that lists accounts. */
export function useSeenAccounts(settlements: Settlement[] | undefined): string[] {
    const [earlierAccounts, setEarlierAccounts] = useState<string[]>([]);
    const accounts = useMemo(() => {
        const loadedAccounts = settlements?.map(({ account }) => account).filter((account) => account.trim()) ?? [];
        return [...new Set([...earlierAccounts, ...loadedAccounts])].sort();
    }, [earlierAccounts, settlements]);
    if (accounts.length > earlierAccounts.length) {
        setEarlierAccounts(accounts);
    }
    return accounts;
}
