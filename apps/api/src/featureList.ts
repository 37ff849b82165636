import { authFeature } from './features/auth/authFeature';
import { avatarsFeature } from './features/avatars/avatarsFeature';
import { brandsFeature } from './features/brands/brandsFeature';
import { garageFeature } from './features/garage/garageFeature';
import { mapsFeature } from './features/maps/mapsFeature';
import { meFeature } from './features/me/meFeature';
import { photosFeature } from './features/photos/photosFeature';
import { platesFeature } from './features/plates/platesFeature';
import { searchFeature } from './features/search/searchFeature';
import { spotsFeature } from './features/spots/spotsFeature';
import { systemFeature } from './features/system/systemFeature';
import { uploadsFeature } from './features/uploads/uploadsFeature';
import type { ApiFeature } from './http/apiServer';

export const apiFeatures: ApiFeature[] = [
  systemFeature,
  authFeature,
  meFeature,
  spotsFeature,
  garageFeature,
  uploadsFeature,
  photosFeature,
  avatarsFeature,
  brandsFeature,
  platesFeature,
  searchFeature,
  mapsFeature,
];
