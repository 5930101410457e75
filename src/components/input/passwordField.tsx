import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button/iconButton';
import { TextField } from './textField';

export function PasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextField
            label={t('common.password')}
            secureTextEntry={!isVisible}
            autoComplete="current-password"
            textContentType="password"
            returnKeyType="go"
            trailing={
                <IconButton
                    icon={isVisible ? 'eyeOff' : 'eye'}
                    label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
                    size={22}
                    color="textSecondary"
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
}
