import { File } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { launchCamera, launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../photoPicker';
import { createTemporaryPath } from './temporaryFile';

/** The duration of the iOS library picker's closing animation, with a margin. */
const PICKER_DISMISSAL_MS = 600;

/** Android 10 introduced `ACCESS_MEDIA_LOCATION`, and writing to the library without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/** Any other quality, a maximum size or another representation makes the picker re-encode and drop the EXIF data. */
const ORIGINAL_FILE_OPTIONS = { mediaType: 'photo', quality: 1, assetRepresentationMode: 'current' } as const;

let isPickPending = false;

function isAndroidWithoutScopedStorage(): boolean {
  return Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;
}

async function requestAndroidPermission(permission: Permission): Promise<boolean> {
  return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
}

function convertResponse(
  { didCancel, errorCode, assets = [] }: ImagePickerResponse,
  maxCount: number,
): PhotoPickResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };
  // The picker of older Android versions ignores `selectionLimit`.
  const uris = assets.flatMap((asset) => asset.uri ?? []).slice(0, maxCount);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'unavailable' };
}

/**
 * react-native-image-picker holds one callback, and still downloads cloud photos after its picker has closed. A second
 * launch in that time would receive the first one's photos, and iOS aborts when the callback is then called again.
 */
async function runExclusively(pickPhotos: () => Promise<PhotoPickResult>): Promise<PhotoPickResult> {
  if (isPickPending) return { status: 'unavailable' };
  isPickPending = true;
  try {
    return await pickPhotos();
  } finally {
    isPickPending = false;
  }
}

/** The system picker runs outside the app and needs no permission. */
async function pickFromLibrary(maxCount: number): Promise<PhotoPickResult> {
  const response = await launchImageLibrary({ ...ORIGINAL_FILE_OPTIONS, selectionLimit: maxCount });
  // On iOS the library answers while the picker is still closing, when no `Modal` can be presented.
  if (Platform.OS === 'ios' && !response.didCancel) {
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  }
  return convertResponse(response, maxCount);
}

async function takePhoto(): Promise<PhotoPickResult> {
  // `launchCamera` does not check the permission on iOS and shows a black viewfinder without it. Android opens the
  // camera app, which needs none.
  if (Platform.OS === 'ios' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };

  // iOS asks for the library permission after the shot, and returns the shot either way. Old Android versions refuse
  // to open the camera when `saveToPhotos` is set without the permission.
  const saveToPhotos = isAndroidWithoutScopedStorage()
    ? await requestAndroidPermission('android.permission.WRITE_EXTERNAL_STORAGE')
    : true;
  const response = await launchCamera({ ...ORIGINAL_FILE_OPTIONS, saveToPhotos, presentationStyle: 'fullScreen' });
  return convertResponse(response, 1);
}

async function copyToTemporaryFile(pickedFile: File): Promise<string> {
  const temporaryFile = createTemporaryPath();
  await pickedFile.copy(temporaryFile);
  return temporaryFile.uri;
}

async function pickFromFiles(maxCount: number): Promise<PhotoPickResult> {
  const canReadLocation =
    isAndroidWithoutScopedStorage() || (await requestAndroidPermission('android.permission.ACCESS_MEDIA_LOCATION'));
  if (!canReadLocation) return { status: 'denied' };

  const selection = await File.pickFileAsync({ mimeTypes: 'image/*', multipleFiles: true });
  if (selection.canceled) return { status: 'cancelled' };
  try {
    return { status: 'picked', uris: await Promise.all(selection.result.slice(0, maxCount).map(copyToTemporaryFile)) };
  } catch {
    // A cloud provider cannot deliver its file while the phone is offline.
    return { status: 'unavailable' };
  }
}

export const nativePhotoPicker: PhotoPicker = {
  pickFromLibrary: (maxCount) => runExclusively(() => pickFromLibrary(maxCount)),
  takePhoto: () => runExclusively(takePhoto),
  pickFromFiles: Platform.OS === 'android' ? pickFromFiles : undefined,
};
