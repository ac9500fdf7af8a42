import { accountsFeature } from './accounts/feature';
import { cardsFeature } from './cards/feature';
import { exportFeature } from './deletion/export/feature';
import { deletionFeature } from './deletion/feature';
import { feedFeature } from './feed/feature';
import { contactsFeature } from './friends/contacts/feature';
import { followingFeature } from './friends/following/feature';
import { linksFeature } from './links/feature';
import { mapsFeature } from './maps/feature';
import { mediaFeature } from './media/feature';
import { moderationFeature } from './moderation/feature';
import { notificationsFeature } from './notifications/feature';
import { operationsFeature } from './operations/feature';
import type { Feature } from './platform/feature';
import { runsFeature } from './runs/feature';
import { stationsFeature } from './stations/feature';

export const features: Record<string, Feature> = {
  accounts: accountsFeature,
  media: mediaFeature,
  maps: mapsFeature,
  stations: stationsFeature,
  runs: runsFeature,
  following: followingFeature,
  contacts: contactsFeature,
  notifications: notificationsFeature,
  feed: feedFeature,
  cards: cardsFeature,
  moderation: moderationFeature,
  deletion: deletionFeature,
  export: exportFeature,
  links: linksFeature,
  operations: operationsFeature,
};
