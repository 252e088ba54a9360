import type { Language } from '@walkboard/domain/language';
import { deviceLabel } from '@/device/deviceLabel';
import { forgetOpenLink } from '@/device/page';
import { usePreferences, useRuntime } from '../useRuntime';

export function useAuth() {
  const { signIn, preferences } = useRuntime();
  const shown = usePreferences().language;

  /** Mails follow the language too. If the server cannot be told now, it is told at the next sign-in. */
  function chooseLanguage(language: Language) {
    preferences.choose({ language });
    signIn.state
      .getState()
      .account?.call('updateMe', { body: { language } })
      .catch(() => undefined);
  }

  return {
    chooseLanguage,

    requestCode: (email: string, channel?: 'email') =>
      signIn.callAsGuest('requestCode', { body: { email, channel } }),

    verifyCode: async (email: string, code: string) => {
      const signedIn = await signIn.callAsGuest('verifyCode', {
        body: { email, code, deviceName: deviceLabel() },
      });
      await signIn.begin(signedIn);
      // A choice made on this device wins. Otherwise English is only the default, of the device or of the account.
      const language =
        preferences.state.getState().language ?? (shown === 'en' ? signedIn.user.language : shown);
      if (language !== shown || language !== signedIn.user.language) chooseLanguage(language);
    },

    signOut: async () => {
      await signIn.signOut();
      forgetOpenLink();
    },
  };
}
