import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button/iconButton';
import { Header } from '@/components/header/header';
import { useHardwareBack } from '@/components/layout/useHardwareBack';
import { setSelection } from '@/redux/batch/selectionSlice';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { SelectAllButton, type SelectAllButtonProps } from './selectAllButton';

export function SelectionHeader(props: SelectAllButtonProps) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const count = useAppSelector((state) => state.selection?.length ?? 0);
    const cancelSelection = () => dispatch(setSelection(null));
    useHardwareBack(cancelSelection, useIsFocused());

    return (
        <Header
            title={t('batch.selectedCount', { count })}
            leading={<IconButton icon="close" label={t('batch.cancelSelection')} onPress={cancelSelection} />}
            trailing={<SelectAllButton {...props} />}
        />
    );
}
