import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface Props {
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Keeps a fault in drawing one part from leaving the whole app blank. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}

export function Broken({ onGoHome }: { onGoHome: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('shell.broken')}
      hint={t('shell.brokenHint')}
      action={{ label: t('common.goHome'), onPress: onGoHome }}
    />
  );
}
