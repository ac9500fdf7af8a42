import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { AppleDevice } from '@/src/devices/apple';
import { callDevServer, type AppleAccount } from '../../protocol';
import { serverUrl } from '../serverUrl';
import { phoneState } from './phoneState';

export const appleAccount = phoneState<AppleAccount & { name: string | null }>('apple', {
  subject: '001234.preview',
  email: 'robin@privaterelay.appleid.com',
  name: 'Robin Apfel',
});

export const apple: AppleDevice = {
  Button({ scheme, height, cornerRadius, onPress }) {
    const [backgroundColor, color] = scheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
    return (
      <Tappable
        onPress={onPress}
        style={{ height, backgroundColor, borderRadius: cornerRadius, justifyContent: 'center' }}
      >
        <Text variant="strong" centered style={{ color }}>
          Sign in with Apple
        </Text>
      </Tappable>
    );
  },

  async authorize(nonce) {
    const { name, ...account } = appleAccount.getState();
    appleAccount.setState({ name: null });
    return { name, proof: await callDevServer(serverUrl, '/apple', { account, nonce }) };
  },
};
