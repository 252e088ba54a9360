import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Defs, G, Pattern, Rect } from 'react-native-svg';
import { Stack } from '@/components/Layout';
import { Mark } from '@/components/Mark';
import { Text } from '@/components/Text';
import { useColors, useScheme } from '@/hooks/useColors';
import { CodeStep } from './CodeStep';
import { EmailStep, type SentCode } from './EmailStep';

function Backdrop() {
  const colors = useColors();
  const mark = <Mark ink={colors.accent} ramp={colors.warning} ground={colors.page} />;
  return (
    <Svg aria-hidden width="100%" height="100%" style={[StyleSheet.absoluteFill, styles.faint]}>
      <Defs>
        <Pattern
          id="marks"
          width={64}
          height={88}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-14) scale(3.2)"
        >
          <G transform="translate(0 -10)">{mark}</G>
          <G transform="translate(32 34)">{mark}</G>
          <G transform="translate(-32 34)">{mark}</G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#marks)" />
    </Svg>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const [step, setStep] = useState<SentCode | { email: string }>({ email: '' });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <Backdrop />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <SafeAreaView style={styles.column}>
          <Stack gap={4} align="center">
            <Svg aria-hidden width={112} height={112} viewBox="0 0 64 64">
              <Rect width={64} height={64} rx={16} fill={colors.brand} />
              <Mark ink={colors.white} ramp={colors.ramp} ground={colors.brand} />
            </Svg>
            <Text role="heading" variant="display" maxFontSizeMultiplier={1.2} style={styles.wordmark}>
              Walkboard
            </Text>
            <Text color="quiet">{t('signIn.tagline')}</Text>
          </Stack>
          {'channel' in step ? (
            <CodeStep
              key={step.sentAt}
              sent={step}
              onResent={setStep}
              onBack={() => setStep({ email: step.email })}
            />
          ) : (
            <EmailStep email={step.email} onSent={setStep} />
          )}
        </SafeAreaView>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  faint: { opacity: 0.05 },
  page: { flexGrow: 1, justifyContent: 'center', padding: 20 },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: 32 },
  wordmark: { marginTop: 8 },
});
