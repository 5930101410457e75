import { SpbList } from '@/features/spb/spbList';
import { useAppSelector } from '@/redux/hooks';
import { selectCompanyId } from '@/redux/session/sessionSlice';

export function SpbListScreen() {
    // The key discards the previous company's search, selection and open sheet.
    return <SpbList key={useAppSelector(selectCompanyId)} />;
}
