import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PIX_STATUSES } from '@/api/schemas';
import { Chip, ChipRow } from '@/components/button/chip';
import type { RecordList } from '@/features/common/list/useRecordList';

export function StatusChips({ list }: { list: RecordList<'pix'> }) {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" aria-label={t('pix.statusFilter')}>
            <ChipRow>
                {[undefined, ...PIX_STATUSES].map((status) => (
                    <Chip
                        key={status ?? 'all'}
                        label={t(status ? `statuses.pix.${status}` : 'pix.allStatuses')}
                        isSelected={status === list.query.filters.status}
                        isDisabled={!list.canChangeFilters}
                        onPress={() => list.setOptions({ status })}
                    />
                ))}
            </ChipRow>
        </View>
    );
}
