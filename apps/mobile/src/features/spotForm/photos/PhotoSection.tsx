import type { PhotoEdits } from '@carspotting/domain/photoEdits';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { PhotoEditor } from '../../../components/photoEditor/PhotoEditor';
import { PhotoAccessNotice } from '../../../components/photoSource/PhotoAccessNotice';
import { buildPhotoSourceActions } from '../../../components/photoSource/photoSources';
import { useRetainedPhotoFiles } from '../../../services/drafts/useRetainedPhotoFiles';
import { useAdapters } from '../../../services/ServicesContext';
import type { DraftPhoto } from '../../../storage/spotDraft';
import { ActionSheet } from '../../../ui/ActionSheet';
import { ErrorText } from '../../../ui/ErrorText';
import { ListRow } from '../../../ui/ListRow';
import { RowPanel } from '../../../ui/Panel';
import type { LocationChooser } from '../location/locationChooser';
import { useSpotForm, useSpotFormValue } from '../spotFormStore';
import { FirstPhotoButtons } from './FirstPhotoButtons';
import { PhotoGrid } from './PhotoGrid';
import { PhotoMenu } from './PhotoMenu';
import { PlateCoverNotice } from './PlateCoverNotice';
import { usePhotoEditing } from './usePhotoEditing';
import { usePhotoImport } from './usePhotoImport';

export function PhotoSection({ locationChooser }: { locationChooser: LocationChooser }) {
  const form = useSpotForm();
  const { photoFiles, photoPicker } = useAdapters();
  const photos = useSpotFormValue(({ draft }) => draft.photos);
  const pendingPhotoCount = useSpotFormValue((state) => state.pendingPhotoCount);
  const validationError = useSpotFormValue(({ errors }) => errors.photos);
  const photoImport = usePhotoImport((source) => locationChooser.proposeLocation(source === 'camera'));
  const editing = usePhotoEditing();
  const [openMenu, setOpenMenu] = useState<'source' | 'photo' | null>(null);
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);
  useRetainedPhotoFiles(photos);

  const menuPhoto = photos.find(({ id }) => id === menuPhotoId);
  const isEmpty = photos.length + pendingPhotoCount === 0;
  const filesAction = photoPicker.pickFromFiles && {
    title: 'Browse files',
    subtitle: 'Keeps the location that’s saved in a photo',
    icon: FolderOpen,
    onPress: () => photoImport.addPhotos('files'),
  };

  function movePhoto(photo: DraftPhoto, targetIndex: number): void {
    form.updatePhotos((currentPhotos) => {
      const otherPhotos = currentPhotos.filter(({ id }) => id !== photo.id);
      return [...otherPhotos.slice(0, targetIndex), photo, ...otherPhotos.slice(targetIndex)];
    });
  }

  function removePhoto(photo: DraftPhoto): void {
    form.updatePhotos((currentPhotos) => currentPhotos.filter(({ id }) => id !== photo.id));
    locationChooser.withdrawPhotoLocation(photo);
    setMenuPhotoId(null);
  }

  function applyEdits({ crop, focusBox, plateMasks }: PhotoEdits): void {
    form.updatePhotos((currentPhotos) =>
      currentPhotos.map((photo) => (photo.id === editing.photo?.id ? { ...photo, crop, focusBox, plateMasks } : photo)),
    );
    editing.closeEditor();
  }

  return (
    <>
      {isEmpty ? (
        <FirstPhotoButtons onChoose={photoImport.addPhotos} />
      ) : (
        <PhotoGrid
          photos={photos}
          pendingPhotoCount={pendingPhotoCount}
          downloadingPhotoId={editing.downloadingPhotoId}
          onAdd={() => setOpenMenu('source')}
          onCrop={(photo) => editing.openEditor(photo, 'crop')}
          onMove={movePhoto}
          onOpenMenu={({ id }) => {
            setMenuPhotoId(id);
            setOpenMenu('photo');
          }}
        />
      )}
      {isEmpty && filesAction && (
        <RowPanel>
          <ListRow {...filesAction} />
        </RowPanel>
      )}
      <PlateCoverNotice photos={photos} onReview={(photo) => editing.openEditor(photo, 'coverPlate')} />
      <ErrorText message={photoImport.errorMessage ?? editing.errorMessage ?? validationError} />
      {photoImport.accessFailure && (
        <PhotoAccessNotice failure={photoImport.accessFailure} onChoose={photoImport.addPhotos} />
      )}
      <ActionSheet
        isVisible={openMenu === 'source'}
        title="Add photos"
        actions={[...buildPhotoSourceActions(photoImport.addPhotos), ...(filesAction ? [filesAction] : [])]}
        onRequestClose={() => setOpenMenu(null)}
      />
      <PhotoMenu
        isVisible={openMenu === 'photo'}
        index={photos.findIndex(({ id }) => id === menuPhotoId)}
        photoCount={photos.length}
        onCrop={() => menuPhoto && editing.openEditor(menuPhoto, 'crop')}
        onCoverPlate={() => menuPhoto && editing.openEditor(menuPhoto, 'coverPlate')}
        onMove={(targetIndex) => menuPhoto && movePhoto(menuPhoto, targetIndex)}
        onRemove={() => menuPhoto && removePhoto(menuPhoto)}
        onRequestClose={() => setOpenMenu(null)}
      />
      {editing.photo && (
        <PhotoEditor
          isVisible={editing.isEditorVisible}
          photo={{ ...editing.photo, uri: photoFiles.getFileUri(editing.photo.fileName) }}
          initialEdits={editing.photo}
          initialMode={editing.initialMode}
          onDone={applyEdits}
          onCancel={editing.closeEditor}
        />
      )}
    </>
  );
}
