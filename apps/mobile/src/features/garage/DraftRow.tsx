import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { DraftThumbnail } from '../../components/photos/DraftThumbnail';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import type { SpotDraft } from '../../storage/spotDraft';
import { formatRelativeTime, joinDetails } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';

export function DraftRow({ draft }: { draft: SpotDraft }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { dialogs } = useAdapters();
  const { drafts } = useAccount();
  const showToast = useToast();
  const { brandId, modelName } = draft.fields;
  const title = brandId ? `${getBrandName(brandId)} ${modelName}`.trim() : 'New spot';
  const [coverPhoto] = draft.photos;

  async function discardDraft(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard this draft?',
      message: 'What you entered will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await drafts.discardDraft(draft.id).catch(() => showToast('Couldn’t discard the draft. Try again.'));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Resume draft: ${title}`}
        onPress={() => navigation.navigate('SpotForm', { draftId: draft.id })}
        style={styles.resumeButton}
      >
        <View style={styles.thumbnail}>
          {coverPhoto ? <DraftThumbnail photo={coverPhoto} /> : <Icon icon={Camera} color="textSecondary" />}
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {joinDetails(['Draft', formatRelativeTime(new Date(draft.updatedAt))])}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        label={`Discard draft: ${title}`}
        variant="plain"
        color="textSecondary"
        diameter={32}
        onPress={discardDraft}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginRight: -8, flexDirection: 'row', alignItems: 'center' },
  resumeButton: { flex: 1, paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: {
    width: 63,
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
}));
