import type { ScreenProps } from '@/constants/routes';
import { useRecordDetail } from '@/features/common/detail/useRecordDetail';
import { SettlementDetail } from '@/features/settlements/settlementDetail';

export function SettlementDetailScreen({ route }: ScreenProps<'SettlementDetail'>) {
    const detail = useRecordDetail('settlement', route.params);
    return detail && <SettlementDetail key={route.params.recordKey} detail={detail} />;
}
