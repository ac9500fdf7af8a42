import {
  inSentence,
  messageOf,
  metersBetween,
  PIN_REACH_M,
  RENAME_HOURS,
  STATION_SPACING_M,
  type LatLon,
} from '@lamppost/core';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatAway } from '@/src/stations/checkInOutlook';
import { useFounding } from '@/src/stations/useFounding';
import { SiteMap } from './SiteMap';
import { StationNameField } from './StationNameField';

export function FoundingForm({ runner }: { runner: LatLon }): ReactNode {
  const { pin, movePin, preview, form } = useFounding(runner);
  const inTheWay = preview.data?.inTheWay ?? null;
  const canDragClear =
    !inTheWay || metersBetween(runner, inTheWay) + PIN_REACH_M > STATION_SPACING_M;

  return (
    <Screen
      title="Found a station"
      footer={
        inTheWay ? (
          <Button
            label="Go to this station"
            onPress={() => router.replace(`/stations/${inTheWay.id}`)}
          />
        ) : (
          <Button
            label="Found station"
            busy={form.isSaving}
            disabled={preview.isPending}
            onPress={form.save}
          />
        )
      }
    >
      {preview.error && (
        <Banner
          tone="danger"
          text={messageOf(preview.error)}
          action={{ label: 'Retry', onPress: preview.refetch }}
        />
      )}
      {inTheWay ? (
        <Card variant="rows" role="alert">
          <ListRow
            icon={MapPin}
            title={`${inSentence(inTheWay.name)} is ${formatAway(metersBetween(pin, inTheWay))} away`}
            detail={`A new station must be more than ${STATION_SPACING_M} m from any other.`}
          />
        </Card>
      ) : (
        <>
          <StationNameField form={form} hint={`You can rename it for ${RENAME_HOURS} hours.`} />
          <Banner
            icon={Eye}
            text="The pin and your name as its founder are public. The pin stays even if you leave, so keep it off your doorstep."
          />
        </>
      )}
      <SiteMap
        runner={runner}
        pin={canDragClear ? pin : null}
        onMovePin={movePin}
        inTheWay={inTheWay}
      />
      {canDragClear && (
        <Text variant="small" tone="muted" centered>
          Hold the pin to drag it up to {PIN_REACH_M} m.
        </Text>
      )}
    </Screen>
  );
}
