import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, StatusView} from '@ui/components';

function CrashScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <StatusView
        illustration="adhesive-bandage"
        illustrationBackground="primarySoft"
        title={t('errors.crashTitle')}
        message={t('errors.crashHint')}
        action={{icon: 'refresh', label: t('common.retry'), onPress: onRetry}}
      />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
