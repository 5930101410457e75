import type { ScreenProps } from '@/constants/routes';
import { SettingsForm } from '@/features/settings/settingsForm';

export function SettingsScreen({ route: { params } }: ScreenProps<'Settings'>) {
    // Each opened link starts a new form, also when it is the same link again.
    return <SettingsForm key={params?.linkId} setupLink={params?.setupLink} />;
}
