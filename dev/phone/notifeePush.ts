import notifee from '@notifee/react-native';
import type { PushGateway, PushSource } from '@/src/devices/push';

const CHANNEL = { id: 'inbox', name: 'Inbox' };

/** Stands in for a push vendor, by showing each message as a local notification as well. */
export function createNotifeePush(fromServer: PushSource): PushGateway {
  return {
    async register() {
      await notifee.requestPermission();
      await notifee.createChannel(CHANNEL);
    },

    onMessage: (listener) =>
      fromServer((message) => {
        const android = { channelId: CHANNEL.id, pressAction: { id: 'default' } };
        void notifee.displayNotification({ title: 'Lamppost', body: message.text, android });
        listener(message);
      }),
  };
}
