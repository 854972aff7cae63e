import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  getSignInErrorText,
  isRetryableError,
  SIGN_IN_TEXT,
} from '@silkfold/core/account/signInText';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { TextField } from '../../components/TextField';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSignInStore } from '../../hooks/useStores';

export function EmailForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const navigation = useNavigation();
  const signIn = useSignInStore((state) => state);
  const time = useCurrentTime();
  const [emailText, setEmailText] = useState(initialEmail);

  // Code entry shows the errors while it covers this screen.
  const error = useIsFocused() ? signIn.error : null;
  const errorText = getSignInErrorText({ ...signIn, error }, time);
  const isEmailInvalid = error === 'missing-email' || error === 'invalid-email';

  function changeEmail(text: string): void {
    setEmailText(text);
    signIn.clearError();
  }

  async function sendCode(): Promise<void> {
    const isSent = await signIn.requestCode(emailText);
    // A slow response must not navigate after the user has left this screen.
    if (isSent && navigation.isFocused()) navigation.navigate('CodeEntry');
  }

  return (
    <>
      <Field error={isEmailInvalid ? null : errorText}>
        <TextField
          label="Email"
          value={emailText}
          error={isEmailInvalid ? errorText : null}
          placeholder={SIGN_IN_TEXT.emailPlaceholder}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={changeEmail}
          onSubmitEditing={sendCode}
        />
      </Field>
      <Button
        label={isRetryableError(error) ? 'Retry' : SIGN_IN_TEXT.sendLabel}
        isBusy={signIn.pendingRequest !== null}
        onPress={sendCode}
      />
    </>
  );
}
