import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { askFirst } from '@/src/store/dialogStore';

/** Asks before any way back, be it the button, a swipe or Android's key, drops what was typed. */
export function useLeaveGuard(hasUnsaved: boolean, title: string): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, ({ data }) => {
    void askFirst({ title, label: 'Discard', dismissLabel: 'Keep editing' }).then((isSure) => {
      if (isSure) navigation.dispatch(data.action);
    });
  });
}
