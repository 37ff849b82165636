import { systemFeature } from './features/system/systemFeature';
import type { ApiFeature } from './http/apiServer';

export const apiFeatures: ApiFeature[] = [systemFeature];
