import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { useAvatarChange } from '@/src/account/useAccountChanges';
import { useAccount } from '@/src/store/accountStore';

export function AvatarEditor({ displayName }: { displayName: string }): ReactNode {
  const { id, avatarUrl } = useAccount();
  const change = useAvatarChange();
  return (
    <Column gap="sm">
      <Row gap="lg">
        <Avatar runner={{ id, avatarUrl, displayName: displayName.trim() || '?' }} size={76} />
        <Row fill style={styles.buttons}>
          <Button
            label={avatarUrl ? 'Change photo' : 'Add a photo'}
            icon={Camera}
            variant="outline"
            size="small"
            busy={change.isPending}
            onPress={() => change.mutate('pick')}
          />
          {avatarUrl && (
            <Button
              label="Remove"
              aria-label="Remove photo"
              variant="link"
              size="small"
              onPress={() => change.mutate('remove')}
            />
          )}
        </Row>
      </Row>
      <ErrorText error={change.error} />
    </Column>
  );
}

const styles = StyleSheet.create({ buttons: { flexWrap: 'wrap', rowGap: 0 } });
