import { PixList } from '@/features/pix/pixList';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';

export function PixListScreen() {
    // The key discards the previous company's search, filters and open sheet.
    return <PixList key={useAppSelector(selectCompanyId)} />;
}
