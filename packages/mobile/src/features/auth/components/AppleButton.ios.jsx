import * as Apple from 'expo-apple-authentication';
import { useColorScheme } from 'react-native';
import { AppError } from '../../../lib/errors';
import { newId } from '../../../lib/ids';
import { toastError } from '../../../lib/toast';
import { useAppleSignIn } from '../api';

const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;

export function AppleButton() {
  const isDark = useColorScheme() === 'dark';
  const signIn = useAppleSignIn();

  async function askApple() {
    const nonce = newId();
    try {
      const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
        requestedScopes: [FULL_NAME, EMAIL],
        nonce,
      });
      // Apple gives the name only the first time.
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      await signIn.run({
        identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
        name: name || undefined,
      });
    } catch (error) {
      if (error.code !== 'ERR_REQUEST_CANCELED') toastError(new AppError('apple_failed'));
    }
  }

  return (
    <Apple.AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={26}
      style={{ height: 52 }}
      onPress={askApple}
    />
  );
}
