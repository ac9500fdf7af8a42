import * as Apple from 'expo-apple-authentication';
import type { AppleDevice } from '../apple';

const isCanceled = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

export const apple: AppleDevice = {
  Button: ({ scheme, height, cornerRadius, onPress }) => (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={Apple.AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  ),

  async authorize(nonce) {
    const requestedScopes = [
      Apple.AppleAuthenticationScope.FULL_NAME,
      Apple.AppleAuthenticationScope.EMAIL,
    ];
    try {
      const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
        nonce,
        requestedScopes,
      });
      if (!identityToken || !authorizationCode) throw new Error('Apple returned no credentials');
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      return { proof: { identityToken, authorizationCode }, name: name || null };
    } catch (error) {
      if (isCanceled(error)) return null;
      throw error;
    }
  },
};
