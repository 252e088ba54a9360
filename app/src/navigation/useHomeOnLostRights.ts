import { useEffect, useRef } from 'react';
import { showNotice } from '@/components/Toast';
import { useMe } from '@/hooks/useAccount';
import { i18n } from '@/languages/i18n';
import { HOME } from './useGoHome';

/**
 * Closes every screen when a permission is lost, since what is open may be just that. It waits for the render
 * with the new rights: a form that is no longer allowed is gone by then, and cannot ask to stay.
 */
export function useHomeOnLostRights(root: { resetRoot: (state: typeof HOME) => void }): void {
  const { permissions } = useMe().user;
  const held = useRef(permissions);
  useEffect(() => {
    if (held.current.some((permission) => !permissions.includes(permission))) {
      root.resetRoot(HOME);
      showNotice(i18n.t('shell.rightsChanged'));
    }
    held.current = permissions;
  }, [permissions, root]);
}
