import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { FONTS, RADIUS } from '@/constants/theme';
import { themedStyles, useScheme } from '@/hooks/useColors';

export { ActionSheetProvider as ActionMenuHost } from '@expo/react-native-action-sheet';

/** Resolves with what was chosen, if anything was. */
export type ShowMenu = <Choice extends { label: string; icon: IconName }>(
  title: string,
  choices: Choice[],
) => Promise<Choice | undefined>;

/** For a choice that leads to a picker. iOS shows its own sheet, since it cannot open a picker under one of ours. */
export function useActionMenu(): ShowMenu {
  const { t } = useTranslation();
  const styles = useStyles();
  const scheme = useScheme();
  const { bottom } = useSafeAreaInsets();
  const { showActionSheetWithOptions } = useActionSheet();

  return (title, choices) => {
    const rows = [...choices, { label: t('common.cancel'), icon: 'close' as const }];
    const sheet = {
      title,
      options: rows.map(({ label }) => label),
      icons: rows.map(({ icon }) => <Icon key={icon} name={icon} size={24} />),
      cancelButtonIndex: choices.length,
      useModal: true,
      userInterfaceStyle: scheme,
      containerStyle: { ...styles.sheet, paddingBottom: bottom + 8 },
      titleTextStyle: styles.title,
      textStyle: styles.option,
    };
    return new Promise((resolve) =>
      showActionSheetWithOptions(sheet, (index = -1) => resolve(choices[index])),
    );
  };
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: colors.raised,
  },
  title: { fontFamily: FONTS.bold, fontSize: 18, color: colors.title },
  option: { fontFamily: FONTS.regular, fontSize: 16, color: colors.text },
}));
