import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@carspotting/domain/account';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getData } from '../../api/apiClient';
import { getErrorMessage } from '../../api/apiError';
import type { RootScreenProps } from '../../navigation/routes';
import { useApi, useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormLayout } from '../../ui/FormLayout';
import { HeaderBar } from '../../ui/HeaderBar';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { useTheme } from '../../ui/theme';
import { CodeField } from './CodeField';
import { useSendSignInCode } from './useSendSignInCode';

export function SignInCodeScreen({ navigation, route }: RootScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const api = useApi();
  const { session } = useServices();
  const resendCode = useSendSignInCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const showRequestError = (error: Error) => setErrorMessage(getErrorMessage(error));

  const verifyCode = useMutation({
    mutationFn: async (submittedCode: string) => {
      const { token } = await getData(api.POST('/v1/auth/email/verify', { body: { email, code: submittedCode } }));
      await session.signIn(token);
    },
    onError: showRequestError,
  });

  function submitCode(submittedCode: string): void {
    const { error } = signInCodeSchema.safeParse(submittedCode);
    setErrorMessage(error?.issues[0]?.message);
    if (!error && !verifyCode.isPending) verifyCode.mutate(submittedCode);
  }

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  function requestNewCode(): void {
    changeCode('');
    setErrorMessage(undefined);
    resendCode.mutate(email, { onError: showRequestError });
  }

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      <HeaderBar
        title="Sign in"
        leading={<IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />}
      />
      <FormLayout footer={<Button label="Sign in" isBusy={verifyCode.isPending} onPress={() => submitCode(code)} />}>
        <Text role="heading" variant="title">
          Check your inbox
        </Text>
        <View accessible aria-live="polite" style={styles.recipient}>
          <Text color="textSecondary">
            We sent {resendCode.isSuccess ? 'a new' : 'a'} {SIGN_IN_CODE_LENGTH}-digit code to
          </Text>
          <Text variant="navigationTitle" maxFontSizeMultiplier={1.2}>
            {email}
          </Text>
        </View>
        <CodeField code={code} isInvalid={errorMessage !== undefined} onChangeCode={changeCode} />
        <ErrorText message={errorMessage} />
        <View style={styles.resendRow}>
          <Text variant="caption" color="textSecondary">
            It works for 10 minutes.
          </Text>
          <TextButton
            label="Send a new code"
            variant="captionStrong"
            isBusy={resendCode.isPending}
            onPress={requestNewCode}
          />
        </View>
      </FormLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  recipient: { marginBottom: 8, gap: 2 },
  resendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
