import { accountDeletionFeature } from './features/accountDeletion/accountDeletionFeature';
import { appleAuthFeature } from './features/auth/appleAuthFeature';
import { authFeature } from './features/auth/authFeature';
import { avatarsFeature } from './features/avatars/avatarsFeature';
import { brandsFeature } from './features/brands/brandsFeature';
import { cardsFeature } from './features/cards/cardsFeature';
import { commentsFeature } from './features/comments/commentsFeature';
import { correctionsFeature } from './features/corrections/correctionsFeature';
import { countryFlagsFeature } from './features/countryFlags/countryFlagsFeature';
import { feedFeature } from './features/feed/feedFeature';
import { carOfDayFeature } from './features/carOfDay/carOfDayFeature';
import { dataExportFeature } from './features/dataExport/dataExportFeature';
import { discoverFeature } from './features/discover/discoverFeature';
import { garageFeature } from './features/garage/garageFeature';
import { leaderboardsFeature } from './features/leaderboards/leaderboardsFeature';
import { likesFeature } from './features/likes/likesFeature';
import { locationPrivacyFeature } from './features/locationPrivacy/locationPrivacyFeature';
import { mapsFeature } from './features/maps/mapsFeature';
import { meFeature } from './features/me/meFeature';
import { moderationFeature } from './features/moderation/moderationFeature';
import { notificationsFeature } from './features/notifications/notificationsFeature';
import { photosFeature } from './features/photos/photosFeature';
import { platesFeature } from './features/plates/platesFeature';
import { profilesFeature } from './features/profiles/profilesFeature';
import { relationshipsFeature } from './features/relationships/relationshipsFeature';
import { reportsFeature } from './features/reports/reportsFeature';
import { savesFeature } from './features/saves/savesFeature';
import { pollsFeature } from './features/polls/pollsFeature';
import { searchFeature } from './features/search/searchFeature';
import { seenBeforeFeature } from './features/seenBefore/seenBeforeFeature';
import { spotsFeature } from './features/spots/spotsFeature';
import { systemFeature } from './features/system/systemFeature';
import { uploadsFeature } from './features/uploads/uploadsFeature';
import { webPagesFeature } from './features/webPages/webPagesFeature';
import { webReportsFeature } from './features/webReports/webReportsFeature';
import type { ApiFeature } from './http/apiServer';

export const apiFeatures: ApiFeature[] = [
  systemFeature,
  authFeature,
  appleAuthFeature,
  meFeature,
  locationPrivacyFeature,
  dataExportFeature,
  accountDeletionFeature,
  spotsFeature,
  garageFeature,
  uploadsFeature,
  photosFeature,
  avatarsFeature,
  brandsFeature,
  countryFlagsFeature,
  platesFeature,
  seenBeforeFeature,
  searchFeature,
  mapsFeature,
  discoverFeature,
  pollsFeature,
  carOfDayFeature,
  likesFeature,
  savesFeature,
  commentsFeature,
  profilesFeature,
  relationshipsFeature,
  feedFeature,
  notificationsFeature,
  reportsFeature,
  correctionsFeature,
  moderationFeature,
  cardsFeature,
  leaderboardsFeature,
  webPagesFeature,
  webReportsFeature,
];
