import { decodeRoute, encodeRoute, maskRoute, type PrivacyZone } from '@lamppost/core';

interface StoredRoute {
  route: string[];
  trueEnds: string[];
  distanceM: number;
  zone: PrivacyZone;
}

export interface MaskedRoutes {
  routePublic: string[];
  sketch: string[];
  maskedTrimM: number;
}

export function maskStoredRoute({ route, trueEnds, distanceM, zone }: StoredRoute): MaskedRoutes {
  const { routePublic, sketch } = maskRoute(
    { route: decodeRoute(route), trueEnds: decodeRoute(trueEnds).flat(), distanceM },
    zone,
  );
  return {
    routePublic: encodeRoute(routePublic),
    sketch: encodeRoute(sketch),
    maskedTrimM: zone.trimM,
  };
}
