import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { Settlement } from '@/api/schemas';
import { filterRecords } from '@/features/common/list/filterRecords';
import type { RecordList } from '@/features/common/list/useRecordList';
import { trimInputText } from './inputText';

const SEARCH_DEBOUNCE_MS = 350;

function getSearchText({ description, scheduleId }: Settlement): string {
    return `${description} ${scheduleId}`;
}

/** Sends the search text to the server, debounced. Without a network, it narrows the cached rows instead. */
export function useSettlementSearch(list: RecordList<'settlement'>) {
    const isDisconnected = !list.canChangeFilters;
    const serverText = list.query.filters.text ?? '';
    // Null until the user types, so that the field shows an offline snapshot's own text.
    const [typedText, setTypedText] = useState<string | null>(null);
    const requestedText = typedText === null ? null : trimInputText(typedText);
    const applyText = useEffectEvent((text: string) => list.setOptions({ text: text || undefined }));

    useEffect(() => {
        if (requestedText === null || isDisconnected) {
            return;
        }
        const timeoutId = setTimeout(() => applyText(requestedText), SEARCH_DEBOUNCE_MS);
        return () => clearTimeout(timeoutId);
    }, [requestedText, isDisconnected]);

    const localText = isDisconnected && requestedText !== serverText ? requestedText : null;
    const records = useMemo(
        () => (list.records && localText ? filterRecords(list.records, localText, getSearchText) : list.records),
        [list.records, localText]
    );

    return {
        records,
        fieldText: typedText ?? serverText,
        setFieldText: setTypedText,
        /** The text that `records` match. */
        appliedText: localText || serverText,
        /** The cached rows are the results of an earlier search, which the field no longer shows. */
        isLimitedByEarlierSearch: localText !== null && serverText !== ''
    };
}
