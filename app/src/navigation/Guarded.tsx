import { useNavigationState } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Broken, ErrorBoundary } from '@/components/ErrorBoundary';
import { NoAccess } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useCan, useMe } from '@/hooks/useAccount';
import type { ScreenEntry } from './screenTable';
import { useGoHome } from './useGoHome';
import { useLinkParams } from './useLinkParams';

/** What stands in for a screen needs a header with a way back. A tab has its own. */
function StandIn({ children }: { children: ReactNode }) {
  const { company } = useMe();
  const isTab = useNavigationState((state) => state.type) === 'tab';
  return isTab ? children : <Screen title={company.name}>{children}</Screen>;
}

/** A screen or a tab, or a plain page if the person may not open it or it fails. */
export function Guarded({
  entry,
}: {
  entry: Pick<ScreenEntry<undefined>, 'needs'> & { component: unknown };
}) {
  const [params] = useLinkParams();
  const goHome = useGoHome();
  const Component = entry.component as ComponentType;
  const broken = () => (
    <StandIn>
      <Broken onGoHome={goHome} />
    </StandIn>
  );
  return useCan(entry.needs) ? (
    <ErrorBoundary fallback={broken}>
      <Component {...params} />
    </ErrorBoundary>
  ) : (
    <StandIn>
      <NoAccess />
    </StandIn>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  const action = { label: t('common.goHome'), onPress: useGoHome() };
  return (
    <StandIn>
      <EmptyState
        icon="unlink-outline"
        title={t('shell.notFound')}
        hint={t('shell.notFoundHint')}
        action={action}
      />
    </StandIn>
  );
}
