import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionSheet } from '../ui/ActionSheet';
import { FullScreenModal } from '../ui/FullScreenModal';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { createStylesHook, fixedColors, radii } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { Avatar } from './Avatar';
import { AvatarCropper } from './photoEditor/AvatarCropper';
import { CroppedImage } from './photos/CroppedImage';
import { PhotoAccessNotice } from './photoSource/PhotoAccessNotice';
import { buildPhotoSourceActions } from './photoSource/photoSources';
import { useAvatarChange } from './photoSource/useAvatarChange';

const AVATAR_SIZE = 112;

/** The signed-in user's avatar, which they can replace or remove. A change is saved at once. */
export function AvatarPicker({ user }: { user: { handle: string | null; avatarUrl: string | null } }) {
  const styles = useStyles();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const avatar = useAvatarChange();
  const { photo, crop } = avatar;
  const removeAction = { title: 'Remove photo', icon: Trash, isDestructive: true, onPress: avatar.removeAvatar };

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={user.avatarUrl ? 'Change profile photo' : 'Add profile photo'}
        aria-busy={avatar.isBusy}
        disabled={avatar.isBusy}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}
      >
        <View style={styles.disc}>
          <Avatar user={user} size={AVATAR_SIZE} />
          {photo && crop && <CroppedImage uri={photo.uri} box={crop} />}
          {avatar.isBusy && (
            <View style={[StyleSheet.absoluteFill, styles.progress]}>
              <ActivityIndicator aria-hidden color={fixedColors.onPhoto} />
              {crop && (
                <Text variant="badge" color="onPhoto">
                  {Math.round(avatar.progress * 100)}%
                </Text>
              )}
            </View>
          )}
        </View>
        <View style={styles.badge}>
          <Icon icon={Camera} size={18} color="onAccent" />
        </View>
      </Touchable>
      {avatar.errorMessage && (
        <Text role="alert" aria-live="polite" variant="caption" color="dangerText" align="center">
          {avatar.errorMessage}
        </Text>
      )}
      {crop && !avatar.isBusy && (
        <TextButton label="Retry" accessibilityLabel="Retry photo upload" onPress={() => avatar.uploadAvatar(crop)} />
      )}
      {avatar.accessFailure && <PhotoAccessNotice failure={avatar.accessFailure} onChoose={avatar.choosePhoto} />}
      <ActionSheet
        isVisible={isMenuVisible}
        title="Profile photo"
        actions={[...buildPhotoSourceActions(avatar.choosePhoto), ...(user.avatarUrl || photo ? [removeAction] : [])]}
        onRequestClose={() => setIsMenuVisible(false)}
      />
      <FullScreenModal
        accessibilityLabel="Profile photo editor"
        isVisible={photo !== null && crop === null}
        onRequestClose={avatar.discardPhoto}
      >
        {photo && <AvatarCropper photo={photo} onDone={avatar.uploadAvatar} onCancel={avatar.discardPhoto} />}
      </FullScreenModal>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignSelf: 'stretch', gap: 8 },
  button: { alignSelf: 'center' },
  disc: { borderRadius: AVATAR_SIZE / 2, overflow: 'hidden' },
  progress: { alignItems: 'center', justifyContent: 'center', gap: 4, backgroundColor: colors.backdrop },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 9,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
