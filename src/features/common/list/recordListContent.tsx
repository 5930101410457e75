import { useCallback, useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecordKey, type RecordByType, type RecordType } from '@/api/records';
import { StateMessage, type StateMessageProps } from '@/components/feedback/stateMessage';
import { ScreenScroll } from '@/components/layout/screenScroll';
import { CardSkeleton } from '@/components/skeleton/cardSkeleton';
import { MissingRecordWarnings } from '@/features/common/action/missingRecordWarning';
import { DataStatusBanner } from '@/features/common/dataStatusBanner';
import { ReadErrorState } from '@/features/common/readErrorState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useAppDispatch } from '@/redux/hooks';
import { trackRecords } from '@/redux/records/trackedRecordsSlice';
import { PaginationMessage } from './paginationMessage';
import { RecordRows } from './recordRows';
import type { RecordList } from './useRecordList';

const DETAIL_ROUTES = { spb: 'SpbDetail', pix: 'PixDetail', settlement: 'SettlementDetail' } as const;

/** The props of a module's card. Wrap the card in `memo`. */
export interface RecordRowProps<Item> {
    record: Item;
    onOpen: (record: Item) => void;
}

export interface RecordListContentProps<Type extends RecordType> {
    list: RecordList<Type>;
    RowComponent: ComponentType<RecordRowProps<RecordByType[Type]>>;
    /** The text that the rows match. */
    searchText: string;
    emptyState: Omit<StateMessageProps, 'icon'>;
    /** Scrolls with the rows, above them. */
    callout?: ReactNode;
}

/** Everything below a list's header: the offline banner, and the rows or the state that replaces them. */
export function RecordListContent<Type extends RecordType>({
    list,
    RowComponent,
    searchText,
    emptyState,
    callout
}: RecordListContentProps<Type>) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatRange } = useDateFormat();
    const navigation = useAppNavigation();
    const { records, pagination, status } = list;

    // A ref keeps `openRecord` stable, so that a refresh does not re-render unchanged cards.
    const statusRef = useRef(status);
    useEffect(() => {
        statusRef.current = status;
    });
    const openRecord = useCallback(
        (record: RecordByType[Type]) => {
            const { readAt = 0, isOffline } = statusRef.current;
            // Sequence 0 never replaces a version that is already tracked.
            dispatch(trackRecords({ records: [record], sequence: 0, readAt }));
            navigation.navigate(DETAIL_ROUTES[record.recordType], {
                recordKey: getRecordKey(record),
                wasOffline: isOffline
            });
        },
        [dispatch, navigation]
    );
    const renderRecord = useCallback(
        (record: RecordByType[Type]) => <RowComponent record={record} onOpen={openRecord} />,
        [RowComponent, openRecord]
    );

    // A page can be empty and still have a successor. With no rows, there is no scrolling to load it.
    const loadNextPage = records?.length === 0 && pagination.status === 'nextPage' ? pagination.load : undefined;
    useEffect(() => void loadNextPage?.(), [loadNextPage, records]);

    function renderPlaceholder() {
        if (!records) {
            return status.error && !status.isFetching ? (
                <ReadErrorState error={status.error} onRetry={status.refetch} />
            ) : (
                <CardSkeleton variant="record" />
            );
        }
        if (pagination.status !== 'none') {
            return <PaginationMessage pagination={pagination} />;
        }
        if (searchText.trim() !== '') {
            return (
                <StateMessage
                    icon="search"
                    title={t('lists.noMatches')}
                    message={`${t('lists.noMatchesHint', { range: formatRange(list.query.filters) })} ${emptyState.message ?? ''}`}
                    action={emptyState.action}
                />
            );
        }
        return <StateMessage icon="inbox" {...emptyState} />;
    }

    const callouts = (
        <>
            <MissingRecordWarnings query={list.query} />
            {callout}
        </>
    );
    return (
        <>
            <DataStatusBanner status={status} />
            {records?.length ? (
                <RecordRows
                    records={records}
                    renderRecord={renderRecord}
                    pagination={pagination}
                    searchText={searchText}
                    header={callouts}
                    onRefresh={status.refetch}
                />
            ) : (
                <ScreenScroll onRefresh={status.refetch}>
                    {records && callouts}
                    {renderPlaceholder()}
                </ScreenScroll>
            )}
        </>
    );
}
