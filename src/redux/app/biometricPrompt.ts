import type { AppThunk } from '@/redux/types';
import type { BiometricResult } from '@/services/platformServices';
import { endBiometricPrompt, startBiometricPrompt, updatePrivacyOverlay } from './appSlice';

/** iOS reports `active` only after Face ID's closing animation, up to about 2 seconds after the result. */
const PROMPT_DISMISSAL_TIMEOUT_MS = 3_000;

/** Every prompt goes through here, so that the privacy overlay can tell it from the app switcher. */
export function promptBiometrics(title: string): AppThunk<Promise<BiometricResult>> {
    return async (dispatch, getState, { services, i18n }) => {
        dispatch(startBiometricPrompt());
        const result = await services.biometrics.authenticate({ title, cancelLabel: i18n.t('common.cancel') });
        dispatch(endBiometricPrompt());
        if (getState().app.status === 'inactive') {
            // Opening the app switcher from a prompt emits no event, since the app is already `inactive`.
            setTimeout(() => dispatch(updatePrivacyOverlay()), PROMPT_DISMISSAL_TIMEOUT_MS);
        }
        return result;
    };
}
