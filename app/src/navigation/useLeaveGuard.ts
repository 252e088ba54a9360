import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { confirm } from '@/components/Dialog';
import { askBeforeBack, askBeforeUnload } from '@/device/page';
import { i18n } from '@/languages/i18n';
import { useHasPanes } from './panes';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.unsavedTitle'),
    message: i18n.t('common.unsavedBody'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    danger: true,
  });
}

/** While there are unsaved changes, every way off the screen asks first. `leave` is the way out after saving. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);
  const goBack = () => navigation.goBack();

  useEffect(() => (hasChanges ? askBeforeUnload() : undefined), [hasChanges]);
  // Closing a pane removes no screen, so the navigator would not ask.
  const isInPane = useHasPanes();
  useEffect(
    () => (hasChanges && isInPane ? askBeforeBack(confirmDiscard) : undefined),
    [hasChanges, isInPane],
  );
  usePreventRemove(hasChanges, ({ data }) => {
    if (saved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((yes) => yes && navigation.dispatch(data.action));
  });

  return {
    cancel: goBack,
    leave: (go: () => void = goBack) => {
      saved.current = true;
      go();
    },
  };
}
