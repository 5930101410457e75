import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button/iconButton';
import { Icon } from '@/components/icon/icon';
import { layout } from '@/constants/theme';
import { TextField } from './textField';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    /** When given, the field was opened on demand: it takes the focus, and its button also closes it. */
    onClose?: () => void;
}

export function SearchField({ label, value, onChangeText, onClose }: SearchFieldProps) {
    const { t } = useTranslation();

    function clearSearch() {
        onChangeText('');
        onClose?.();
    }

    return (
        <TextField
            label={label}
            isLabelHidden
            placeholder={label}
            variant="pill"
            value={value}
            onChangeText={onChangeText}
            maxLength={MAX_SEARCH_LENGTH}
            maxFontSizeMultiplier={layout.maxFrameFontScale}
            autoFocus={onClose !== undefined}
            returnKeyType="search"
            leading={<Icon name="search" size={16} color="textSecondary" />}
            trailing={
                (onClose || value !== '') && (
                    <IconButton
                        icon="close"
                        label={t('common.clearSearch')}
                        size={18}
                        color="textMuted"
                        onPress={clearSearch}
                    />
                )
            }
        />
    );
}
