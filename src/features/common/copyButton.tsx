import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button/iconButton';
import { useAppDispatch } from '@/redux/hooks';
import { showNotice } from '@/redux/notices/noticesSlice';
import { useServices } from '@/services/servicesContext';

export function CopyButton({ label, text }: { label: string; text: string }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { clipboard } = useServices();

    function copyText() {
        clipboard.setText(text);
        dispatch(showNotice('success', t('common.copied')));
    }

    return <IconButton icon="copy" size={18} color="link" label={t('common.copy', { label })} onPress={copyText} />;
}
