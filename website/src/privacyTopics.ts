import { CODE_LIFETIME_MINUTES, EXPORT_LIFETIME_DAYS, PRIVACY_TRIM_M } from '@lamppost/core';
import {
  AtSign,
  BookUser,
  CircleUser,
  Flag,
  Image,
  MapPin,
  Route,
  Server,
  Users,
  type LucideIcon,
} from 'lucide-react';

export interface PrivacyTopic {
  icon: LucideIcon;
  title: string;
  stored: string;
  seenBy: string;
  keptFor: string;
}

export const PRIVACY_TOPICS: PrivacyTopic[] = [
  {
    icon: CircleUser,
    title: 'Your account',
    stored:
      'Your name, your photo without its metadata, your settings, and your e-mail address, which is encrypted. If you sign in with Apple, also a keyed hash of your Apple identifier and an encrypted token that lets us end that link.',
    seenBy:
      'Signed-in runners see your name and photo, unless one of you has blocked the other. The photo opens for anyone who is given its address. No runner sees your e-mail address. A switch keeps you out of search, suggestions and other people’s lists.',
    keptFor: `Until you delete your account. A sign-in code lasts ${CODE_LIFETIME_MINUTES} minutes, and a sign-in ends after 180 days without use.`,
  },
  {
    icon: Route,
    title: 'Your runs',
    stored:
      'The positions, times and altitudes of each run that you save, with heart rate and cadence if you record them, and its title. The map asks for the stations and streets around you, and we keep no record of who asked.',
    seenBy: `You choose for each run: everyone, your followers or only you. Others get the route without its first and last ${PRIVACY_TRIM_M.default} m, which you can set from ${PRIVACY_TRIM_M.min} to ${PRIVACY_TRIM_M.max} m. That stops a glance, but someone who studies your routes can still find the street. Nobody sees where you are while you run.`,
    keptFor: 'Until you delete the run or your account.',
  },
  {
    icon: MapPin,
    title: 'Stations and leaderboards',
    stored:
      'The stations that you found, and the distance that you run from each station each week.',
    seenBy:
      'A station’s pin and its founder’s name are public. A leaderboard names you only to people who may see one of your runs there that week; others see “Private runner” and a distance. A check-in shows that your run began near the station.',
    keptFor:
      'Your places go with your runs. A station stays after its founder has left, by “former runner”.',
  },
  {
    icon: BookUser,
    title: 'Your contacts',
    stored:
      'Nothing, unless you connect them. Names never leave your phone. It sends hashes of numbers and e-mail addresses, which are not anonymous: a number can be guessed from its hash. So we keep them only scrambled again, with a secret key that differs for each account.',
    seenBy:
      'Nobody. We use them to show you friends who let you find them, and to know who your contacts are if only they may find you. We never write to them.',
    keptFor:
      'Only the latest set, until you disconnect your contacts or ask to delete your account. A count of how many more you may check stays with your account.',
  },
  {
    icon: AtSign,
    title: 'How friends find you',
    stored:
      'Your sign-in address, and a phone number and one more e-mail address if you verify them. Each is kept encrypted and as a keyed hash.',
    seenBy:
      'They are shown to no one. For each, you choose who can find you by it: anyone who has it, only people in your contacts, or nobody. Until you choose, nobody can.',
    keptFor:
      'Until you remove them. A number stops matching if you don’t confirm it again within a year, or when someone else verifies it.',
  },
  {
    icon: Users,
    title: 'Follows, cheers and comments',
    stored:
      'Whom you follow, ask to follow, mute, block or dismiss, your cheers and comments, and your inbox.',
    seenBy:
      'Whoever may see a run sees its comments and its number of cheers. Your follower and following lists are open to other runners, or only to your followers if you approve them. Nobody is told that you muted or blocked them. Other runners’ copies of their own data name you where you follow, cheer or comment on each other, and what they have downloaded stays with them.',
    keptFor: 'Until you undo or delete them, or delete your account.',
  },
  {
    icon: Image,
    title: 'Run cards and downloads',
    stored:
      'The run cards that you export, without location tags, and the copy of your data when you ask for one.',
    seenBy: 'Only you, and whoever you share them with.',
    keptFor: `A card stays as long as its run. A copy of your data is removed after ${EXPORT_LIFETIME_DAYS} days, or sooner with your account.`,
  },
  {
    icon: Flag,
    title: 'Reports',
    stored: 'What you reported and why, and what the moderators decided.',
    seenBy:
      'Moderators see who reported what, and the reported station, run, comment or runner with its context, such as a runner’s latest comments. They see a reported run even if it is made private later, but never the start or end of its route. The reported runner isn’t told who reported them.',
    keptFor:
      'Reports about you go with your account. Those that you made stay without your name or words.',
  },
  {
    icon: Server,
    title: 'Our server',
    stored:
      'Logs of which kinds of request came and how long they took, with no positions, addresses or numbers. To limit abuse, counts of requests under keyed hashes of accounts and addresses.',
    seenBy:
      'The people who run this server, who also look after its database. Our mail and text providers carry the messages that we send you. On the phone, Apple or Google supplies the map view.',
    keptFor: 'The counts are removed when their limits run out.',
  },
];
