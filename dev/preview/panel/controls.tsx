import { useEffect, useState, type ReactNode } from 'react';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';

const FEEDBACK_DURATION_MS = 1200;

/** Runs `action`, and exposes its outcome for `FEEDBACK_DURATION_MS`. */
function useActionFeedback(action: () => unknown) {
    const [outcome, setOutcome] = useState<'success' | 'failure'>();

    useEffect(() => {
        const timeoutId = setTimeout(() => setOutcome(undefined), FEEDBACK_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [outcome]);

    async function runAction() {
        try {
            await action();
            setOutcome('success');
        } catch (error) {
            setOutcome('failure');
            reportError(error);
        }
    }

    return { outcome, runAction };
}

export function ActionButton({ label, onPress }: { label: string; onPress: () => unknown }) {
    const { outcome, runAction } = useActionFeedback(onPress);
    return (
        <button data-outcome={outcome} onClick={runAction}>
            {label}
        </button>
    );
}

interface CopyButtonProps {
    value: string;
    onCopy: (value: string) => void;
    className?: string;
    icon?: ReactNode;
}

export function CopyButton({ value, onCopy, className = '', icon }: CopyButtonProps) {
    const { outcome, runAction } = useActionFeedback(() => onCopy(value));
    const Icon = outcome === 'success' ? Check : Copy;
    return (
        <button className={`copy ${className}`} aria-label={`Copy ${value}`} data-outcome={outcome} onClick={runAction}>
            {icon}
            <span>{value}</span>
            <Icon size={14} />
        </button>
    );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
    return (
        <section>
            <h2>{title}</h2>
            <div className="card">{children}</div>
        </section>
    );
}

interface RowProps {
    label: string;
    caption?: string;
    /** Puts the controls below the label, at full width. */
    isStacked?: boolean;
    children: ReactNode;
}

export function Row({ label, caption, isStacked, children }: RowProps) {
    return (
        <div className={isStacked ? 'row stacked' : 'row'} role="group" aria-label={label}>
            <div className="row-label">
                {label}
                {caption && <small>{caption}</small>}
            </div>
            <div className="row-controls">{children}</div>
        </div>
    );
}

interface SwitchRowProps {
    label: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
    return (
        <label className="row">
            {label}
            <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
        </label>
    );
}

interface SelectRowProps<Option> {
    label: string;
    options: readonly Option[];
    value: Option;
    onChange: (value: Option) => void;
}

export function SelectRow<Option extends string>({ label, options, value, onChange }: SelectRowProps<Option>) {
    return (
        <div className="row">
            {label}
            <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Option)}>
                {options.map((option) => (
                    <option key={option}>{option}</option>
                ))}
            </select>
        </div>
    );
}
