import { createContext, useContext, useState, type ComponentProps, type ReactNode } from 'react';
import { MenuSheet } from '@/components/Sheet';
import { useOnLeave } from '@/navigation/useOnLeave';
import type { ShowMenu } from './ActionMenu';

type Menu = ComponentProps<typeof MenuSheet>;

const SetMenu = createContext<(menu?: Menu) => void>(() => undefined);

function OpenMenu(menu: Menu) {
  useOnLeave(menu.onClose);
  return <MenuSheet {...menu} />;
}

/** One of our own sheets: in a browser, the library's has no name, and gives the focus to its scrim. */
export function ActionMenuHost({ children }: { children: ReactNode }) {
  const [menu, setMenu] = useState<Menu>();
  return (
    <SetMenu value={setMenu}>
      {children}
      {menu && <OpenMenu {...menu} />}
    </SetMenu>
  );
}

export function useActionMenu(): ShowMenu {
  const setMenu = useContext(SetMenu);
  return (title, choices) =>
    new Promise((resolve) => {
      function onClose() {
        setMenu(undefined);
        // The sheet closes just before it reports a choice.
        queueMicrotask(() => resolve(undefined));
      }
      setMenu({
        title,
        onClose,
        actions: choices.map((choice) => ({ ...choice, onPress: () => resolve(choice) })),
      });
    });
}
