import React from 'react';

import ErrorState from '@/src/components/common/ErrorState';
import i18n from '@/src/i18n';
import { getServices } from '@/src/services/registry';

import Screen from './Screen';

/** Reports a render error and offers to mount `children` again. */
export default class ErrorBoundary extends React.Component<React.PropsWithChildren> {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    componentDidCatch(error: Error) {
        getServices().crashReporter.reportError(error);
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen>
                <ErrorState
                    title={i18n.t('crashTitle')}
                    message={i18n.t('crashMessage')}
                    onRetry={() => this.setState({ hasError: false })}
                />
            </Screen>
        );
    }
}
