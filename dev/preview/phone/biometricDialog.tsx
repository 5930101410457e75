import { useLayoutEffect, useState } from 'react';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { colors } from '@/constants/theme';
import type { FakeServices } from '../../standIns/fakeServices';

interface PendingPrompt {
    title: string;
    resolve: (hasPassed: boolean) => void;
}

function openDialog(dialog: HTMLDialogElement | null) {
    dialog?.showModal();
}

/** Stands in for the system's Face ID or fingerprint prompt. */
export function BiometricDialog({ biometrics }: Pick<FakeServices, 'biometrics'>) {
    const [[prompt], setPendingPrompts] = useState<PendingPrompt[]>([]);

    // A layout effect, so that the handler is set before an effect of the app can prompt.
    useLayoutEffect(() => {
        biometrics.setPromptHandler(
            ({ title }) => new Promise((resolve) => setPendingPrompts((prompts) => [...prompts, { title, resolve }]))
        );
    }, [biometrics]);

    if (!prompt) {
        return null;
    }

    const resolvePrompt = (hasPassed: boolean) => {
        setPendingPrompts((prompts) => prompts.slice(1));
        prompt.resolve(hasPassed);
    };

    return (
        <dialog
            ref={openDialog}
            className="biometric-dialog"
            aria-label="Biometric prompt"
            onCancel={(event) => {
                event.preventDefault();
                resolvePrompt(false);
            }}
        >
            <ScanFace size={56} strokeWidth={1.5} color={colors.accent} />
            <h2>{prompt.title}</h2>
            <p>Simulated biometric prompt</p>
            <div>
                <button onClick={() => resolvePrompt(false)}>Fail</button>
                <button onClick={() => resolvePrompt(true)}>Pass</button>
            </div>
        </dialog>
    );
}
