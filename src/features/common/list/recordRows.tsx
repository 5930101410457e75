import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';

import { getRecordDate, type FinancialRecord } from '@/api/records';
import { useListScrollProps } from '@/components/layout/screenScroll';
import type { CalendarDate } from '@/util/calendarDate';
import { DayHeading } from './dayHeading';
import { PaginationMessage } from './paginationMessage';
import type { Pagination } from './useRecordList';

interface HeadingRow {
    recordType: 'heading';
    /** The ID of the record below it. The date alone would repeat if the server's order were not by date. */
    id: string;
    date: CalendarDate;
}

type Row<Item> = Item | HeadingRow;

function insertDayHeadings<Item extends FinancialRecord>(records: Item[]): Row<Item>[] {
    const rows: Row<Item>[] = [];
    let previousDate;
    for (const record of records) {
        const date = getRecordDate(record);
        if (date !== previousDate) {
            rows.push({ recordType: 'heading', id: record.id, date });
        }
        rows.push(record);
        previousDate = date;
    }
    return rows;
}

const getRowKey = (row: Row<FinancialRecord>) => `${row.recordType}:${row.id}`;
const getRowType = (row: Row<FinancialRecord>) => row.recordType;

interface RecordRowsProps<Item> {
    records: Item[];
    /** Keep its identity stable, or every mounted row re-renders with the screen. */
    renderRecord: (record: Item) => ReactElement;
    pagination: Pagination;
    searchText: string;
    header: ReactNode;
    onRefresh: () => Promise<unknown>;
}

export function RecordRows<Item extends FinancialRecord>({
    records,
    renderRecord,
    pagination,
    searchText,
    header,
    onRefresh
}: RecordRowsProps<Item>) {
    const listRef = useRef<FlashListRef<Row<Item>>>(null);
    const scrollProps = useListScrollProps(onRefresh);
    const rows = useMemo(() => insertDayHeadings(records), [records]);
    const renderRow = useCallback(
        ({ item: row }: { item: Row<Item> }) => (
            <View style={styles.row}>
                {row.recordType === 'heading' ? <DayHeading date={row.date} /> : renderRecord(row)}
            </View>
        ),
        [renderRecord]
    );

    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchText]);

    // The state of a search goes above the matches, where it cannot be missed.
    const isSearchPending = pagination.status === 'searching' || pagination.status === 'searchIncomplete';
    const paginationMessage = (
        <View style={styles.row}>
            <PaginationMessage pagination={pagination} />
        </View>
    );

    return (
        <FlashList
            {...scrollProps}
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            ListHeaderComponent={
                <>
                    {header}
                    {isSearchPending && paginationMessage}
                </>
            }
            ListFooterComponent={isSearchPending ? null : paginationMessage}
            onEndReached={pagination.status === 'nextPage' ? pagination.load : undefined}
            onEndReachedThreshold={1.5}
        />
    );
}

const styles = StyleSheet.create({
    row: { paddingBottom: 10 }
});
