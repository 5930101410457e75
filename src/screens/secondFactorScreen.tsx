import type { ScreenProps } from '@/constants/routes';
import { SecondFactorForm } from '@/features/auth/secondFactorForm';

export function SecondFactorScreen({ route }: ScreenProps<'SecondFactor'>) {
    return <SecondFactorForm {...route.params} />;
}
