import { avatarsFeature } from './features/avatars/avatarsFeature';
import { photosFeature } from './features/photos/photosFeature';
import { systemFeature } from './features/system/systemFeature';
import { uploadsFeature } from './features/uploads/uploadsFeature';
import type { ApiFeature } from './http/apiServer';

export const apiFeatures: ApiFeature[] = [systemFeature, uploadsFeature, photosFeature, avatarsFeature];
