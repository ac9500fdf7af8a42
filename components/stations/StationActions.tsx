import type { StationDetail } from '@lamppost/core';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';

export function StationActions({
  station: { id, renameUntil },
}: {
  station: StationDetail;
}): ReactNode {
  return (
    <Row gap="sm">
      {renameUntil !== null && (
        <IconButton
          icon={Pencil}
          label="Rename station"
          onPress={() => router.navigate(`/stations/${id}/rename`)}
        />
      )}
      <IconButton
        icon={Flag}
        label="Report station"
        onPress={() => router.navigate(`/report?type=station&id=${id}`)}
      />
    </Row>
  );
}
