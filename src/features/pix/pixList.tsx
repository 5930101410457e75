import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PixTransfer } from '@/api/schemas';
import { OutsideRangeCallout } from '@/features/common/list/outsideRangeCallout';
import { RecordListLayout } from '@/features/common/list/recordListLayout';
import { useRecordList } from '@/features/common/list/useRecordList';
import { useRecordSearch } from '@/features/common/list/useRecordSearch';
import { formatPixKey } from './pixKey';
import { PixTransferCard } from './pixTransferCard';
import { StatusChips } from './statusChips';

/** The key is found with and without its punctuation. */
function getSearchText({ receiverName, pixKey, endToEndId }: PixTransfer): string {
    const { text } = formatPixKey(pixKey);
    const nationalPhone = text.replace(/^\+55 (\d\d)/, '($1)');
    return [receiverName, pixKey, text, nationalPhone, text.replace(/[^\w+]/g, ''), endToEndId].join(' ');
}

export function PixList() {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');
    const list = useRecordSearch(useRecordList('pix'), searchText, getSearchText);
    const { status } = list.query.filters;

    return (
        <RecordListLayout
            title={t('pix.title')}
            list={list}
            RowComponent={PixTransferCard}
            searchField={{ label: t('pix.searchLabel'), value: searchText, onChangeText: setSearchText }}
            searchText={searchText}
            callout={(!status || status === 'pending') && <OutsideRangeCallout list={list} />}
            emptyState={{
                title: t('lists.noTransfers'),
                message: status && t('pix.otherStatusesHidden', { status: t(`statuses.pix.${status}`) }),
                action: status && {
                    label: t('pix.showAllStatuses'),
                    onPress: () => list.setOptions({ status: undefined })
                }
            }}
        >
            <StatusChips list={list} />
        </RecordListLayout>
    );
}
