import { LoginForm } from '@/features/auth/loginForm';
import { useAppSelector } from '@/redux/hooks';
import { selectServerConfig } from '@/redux/settings/settingsSlice';

export function LoginScreen() {
    const serverConfig = useAppSelector(selectServerConfig);
    return serverConfig && <LoginForm serverConfig={serverConfig} />;
}
