import { getSignInErrorText, SIGN_IN_TEXT } from '@silkfold/core/account/signInText';
import { SIGN_IN_CODE_LENGTH } from '@silkfold/core/backend/callables';
import { SPACING } from '@silkfold/core/theme/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeAction } from './CodeAction';
import { CodeInput } from './CodeInput';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { FormContent } from '../../components/FormContent';
import { StackHeader } from '../../components/Header';
import { IconCircle } from '../../components/IconCircle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useSignInStore } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';

const LOCK_CHECK_INTERVAL_MS = 10_000;
// On a shorter screen the icon would push the boxes under the keyboard.
const MIN_HEIGHT_FOR_ICON = 740;

export function CodeEntryScreen({ navigation }: RootScreenProps<'CodeEntry'>): ReactNode {
  const { playHaptic } = useServices();
  const signIn = useSignInStore((state) => state);
  const { error, clearError } = signIn;
  const time = useCurrentTime(LOCK_CHECK_INTERVAL_MS);
  // The store resets `email` at sign-in, before this screen's closing transition ends.
  const [email] = useState(signIn.email ?? '');
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);

  const isLocked = time < signIn.lockedUntil;
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const resentText = isResent && code === '' ? SIGN_IN_TEXT.codeResent : null;

  useEffect(() => navigation.addListener('beforeRemove', clearError), [navigation, clearError]);

  async function submitCode(completeCode: string): Promise<void> {
    const isVerified = await signIn.verifyCode(completeCode);
    playHaptic(isVerified ? 'success' : 'error');
    if (isVerified && navigation.isFocused()) navigation.goBack();
  }

  function changeCode(nextCode: string): void {
    // The input stays editable during a request, because disabling it would close the keyboard.
    if (signIn.pendingRequest !== null) return;
    setCode(nextCode);
    clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    setCode('');
    setIsResent(false);
    setIsResent(await signIn.requestCode(email));
  }

  return (
    <Screen>
      <StackHeader />
      <FormContent>
        <Introduction email={email} />
        <CodeInput
          code={code}
          isInvalid={error === 'invalid-code' || error === 'expired-code'}
          isDisabled={isLocked}
          onChange={changeCode}
        />
        <View style={styles.feedback}>
          <CodeMessage
            text={getSignInErrorText(signIn, time) ?? resentText}
            isError={error !== null && error !== 'resend-throttled'}
          />
          {!isLocked && (
            <CodeAction
              onResend={resendCode}
              onRetry={isComplete ? () => submitCode(code) : resendCode}
            />
          )}
          <Button
            label={SIGN_IN_TEXT.changeEmailLabel}
            variant="text"
            isCompact
            onPress={() => navigation.goBack()}
          />
        </View>
      </FormContent>
    </Screen>
  );
}

function Introduction({ email }: { email: string }): ReactNode {
  const { height } = useScaledWindowSize();
  return (
    <View style={styles.introduction}>
      {height >= MIN_HEIGHT_FOR_ICON && <IconCircle icon="mail-open-outline" size={76} />}
      <Text role="heading" variant="title" align="center">
        {SIGN_IN_TEXT.codeTitle}
      </Text>
      <Text color="textSecondary" align="center" style={styles.instructions}>
        {SIGN_IN_TEXT.codeInstruction}
        {'\n'}
        <Text variant="bodyStrong">{email}</Text>
      </Text>
    </View>
  );
}

function CodeMessage({ text, isError }: { text: string | null; isError: boolean }): ReactNode {
  useAnnouncement(isError ? null : text);
  return (
    <View style={styles.message}>
      {isError && text ? (
        <FieldError message={text} />
      ) : (
        <Text variant="label" color="textSecondary" align="center">
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 10, paddingVertical: SPACING.md },
  instructions: { maxWidth: '100%' },
  feedback: { alignItems: 'center' },
  // The reserved line keeps the actions still when a message appears.
  message: { minHeight: 20, maxWidth: 340, marginBottom: SPACING.sm },
});
