import type { ScreenProps } from '@/constants/routes';
import { useRecordDetail } from '@/features/common/detail/useRecordDetail';
import { PixDetail } from '@/features/pix/pixDetail';

export function PixDetailScreen({ route }: ScreenProps<'PixDetail'>) {
    const detail = useRecordDetail('pix', route.params);
    return detail && <PixDetail detail={detail} />;
}
