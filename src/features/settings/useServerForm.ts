import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import type { Database } from '@/api/schemas';
import { selectIsConnected } from '@/redux/app/appSlice';
import { useAppDispatch } from '@/redux/hooks';
import type { DatabaseScope } from '@/redux/settings/settingsSlice';
import { findDatabases } from '@/redux/settings/settingsThunks';
import type { RootState } from '@/redux/types';
import { createDatabaseEntries, type DatabaseEntry } from './databaseList';
import { classifyLookupError, type LookupFailure } from './lookupFailure';
import { normalizeServerUrl, type AddressError } from './serverUrl';
import { containsSetupLink, parseSetupLink } from './setupLink';

type Lookup =
    | { status: 'idle' | 'loading' }
    | { status: 'invalidAddress'; error: AddressError | 'invalidLink' }
    | { status: 'failed'; failure: LookupFailure }
    | { status: 'loaded'; entries: DatabaseEntry[] };

export interface ServerFormState {
    /** Normalized once a lookup has started. */
    address: string;
    /** The setup link that filled in the address. */
    link?: DatabaseScope;
    lookup: Lookup;
}

function createFormState(text: string): ServerFormState {
    if (!containsSetupLink(text)) {
        return { address: text, lookup: { status: 'idle' } };
    }
    const link = parseSetupLink(text);
    return link
        ? { address: link.apiUrl, link, lookup: { status: 'idle' } }
        : { address: text, lookup: { status: 'invalidAddress', error: 'invalidLink' } };
}

/** The address, its database lookup and the choice. `initialText` is an address or a setup link. */
export function useServerForm(initialText: string) {
    const dispatch = useAppDispatch();
    const store = useStore<RootState>();
    const [form, setForm] = useState(() => createFormState(initialText));
    const [selectedDatabase, setSelectedDatabase] = useState<Database>();
    const revisionRef = useRef(0);

    /** Clears the choice and makes any lookup in flight stale. */
    function replaceForm(nextForm: ServerFormState) {
        revisionRef.current += 1;
        setForm(nextForm);
        setSelectedDatabase(undefined);
    }

    function changeAddress(text: string) {
        const isKeystroke = Math.abs(text.length - form.address.length) === 1;
        replaceForm(isKeystroke ? { address: text, lookup: { status: 'idle' } } : createFormState(text));
    }

    async function submitAddress(text: string) {
        // A link only fills in the form, so that the user sees its host before anything is sent.
        if (containsSetupLink(text)) {
            replaceForm(createFormState(text));
            return;
        }
        const { apiUrl, error: addressError } = normalizeServerUrl(text);
        if (addressError) {
            replaceForm({ address: text, lookup: { status: 'invalidAddress', error: addressError } });
            return;
        }
        const link = form.link?.apiUrl === apiUrl ? form.link : undefined;
        const setLookup = (lookup: Lookup) => replaceForm({ address: apiUrl, link, lookup });

        Keyboard.dismiss();
        setLookup({ status: 'loading' });
        const revision = revisionRef.current;
        const { data: databases, error } = await dispatch(findDatabases(apiUrl));
        if (revision !== revisionRef.current) {
            return;
        }
        if (error) {
            const isConnected = selectIsConnected(store.getState());
            setLookup({ status: 'failed', failure: classifyLookupError(error, apiUrl, isConnected) });
        } else if (databases.length === 0) {
            setLookup({ status: 'failed', failure: { cause: 'noDatabases' } });
        } else {
            setLookup({ status: 'loaded', entries: createDatabaseEntries(databases) });
            setSelectedDatabase(databases.find(({ id }) => id === link?.databaseId));
        }
    }

    const selectDatabase = useCallback((database: Database) => {
        Keyboard.dismiss();
        setSelectedDatabase(database);
    }, []);

    return { form, selectedDatabase, changeAddress, submitAddress, selectDatabase };
}
