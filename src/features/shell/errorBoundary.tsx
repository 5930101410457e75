import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './recoveryScreen';

/** Sits below the store, so the session and any request in flight survive a rendering error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
    override state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    override render() {
        if (this.state.hasError) {
            return <RecoveryScreen cause="crash" onRetry={() => this.setState({ hasError: false })} />;
        }
        return this.props.children;
    }
}
