import { emailSchema } from '@carspotting/domain/account';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/apiError';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormLayout } from '../../ui/FormLayout';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { createStylesHook, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { AccountDeletionNotice } from './AccountDeletionNotice';
import { AppleSignInButton } from './AppleSignInButton';
import { CardFanIllustration } from './CardFanIllustration';
import { useSendSignInCode } from './useSendSignInCode';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const sendCode = useSendSignInCode();
  const [emailText, setEmailText] = useState('');
  const [emailError, setEmailError] = useState<string>();

  function submitEmail(): void {
    if (sendCode.isPending) return;
    const { data: email, error } = emailSchema.safeParse(emailText);
    setEmailError(error?.issues[0]?.message);
    if (!email) return;
    sendCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode', { email }) });
  }

  const footer = (
    <>
      <ErrorText message={sendCode.error && getErrorMessage(sendCode.error)} />
      <Button label="Send me a code" isBusy={sendCode.isPending} onPress={submitEmail} />
      <AppleSignInButton />
      <Touchable role="link" onPress={() => navigation.navigate('CommunityRules')} style={styles.rulesLink}>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          By continuing you accept the{' '}
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
            community{'\u00A0'}rules
          </Text>
          .
        </Text>
      </Touchable>
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FormLayout footer={footer}>
        <AccountDeletionNotice />
        <View style={[styles.illustration, hasLargeText && styles.shrinkableIllustration]}>
          <CardFanIllustration />
        </View>
        <Text role="heading" variant="display" allowFontScaling={false} style={styles.headline}>
          Spot it.{'\n'}
          <Text variant="display" allowFontScaling={false} color="accentText">
            Park it in your garage.
          </Text>
        </Text>
        <TextField
          isLabelHidden
          label="Email address"
          placeholder="Email address"
          icon={Mail}
          value={emailText}
          error={emailError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onChangeText={(text) => {
            setEmailText(text);
            setEmailError(undefined);
            if (sendCode.isError) sendCode.reset();
          }}
          onSubmitEditing={submitEmail}
        />
      </FormLayout>
      {navigation.canGoBack() && (
        <IconButton
          icon={X}
          label="Close"
          onPress={() => navigation.goBack()}
          style={[styles.closeButton, { top: insets.top + 4 }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  illustration: { flex: 1, minHeight: 120, marginHorizontal: -spacing.screenMargin },
  shrinkableIllustration: { minHeight: 56 },
  headline: { marginBottom: 10, lineHeight: 54 },
  rulesLink: { minHeight: sizes.touchTarget, marginBottom: -12, justifyContent: 'center' },
  closeButton: { position: 'absolute', left: spacing.screenMargin },
}));
