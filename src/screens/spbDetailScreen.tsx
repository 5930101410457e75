import type { ScreenProps } from '@/constants/routes';
import { useRecordDetail } from '@/features/common/detail/useRecordDetail';
import { SpbDetail } from '@/features/spb/spbDetail';

export function SpbDetailScreen({ route }: ScreenProps<'SpbDetail'>) {
    const detail = useRecordDetail('spb', route.params);
    return detail && <SpbDetail detail={detail} />;
}
