import { trigger } from 'react-native-haptic-feedback';

import type { PlatformServices } from '@/services/platformServices';

const FEEDBACK_TYPES = {
    success: 'notificationSuccess',
    warning: 'notificationWarning',
    error: 'notificationError'
} as const;

export const haptics: PlatformServices['haptics'] = { trigger: (type) => trigger(FEEDBACK_TYPES[type]) };
