import type { Box, PhotoEdits } from '@carspotting/domain/photoEdits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { CoverPlateMode } from './CoverPlateMode';
import { CropMode } from './CropMode';
import type { EditablePhoto } from './editablePhoto';
import { EditorHeader } from './EditorHeader';
import { FocusMode } from './FocusMode';
import { usePlateSearch } from './usePlateSearch';

const MODES = [
  { value: 'crop', label: 'Crop' },
  { value: 'coverPlate', label: 'Cover plate' },
  { value: 'focus', label: 'Preview frame' },
] as const;
export type EditorMode = (typeof MODES)[number]['value'];

interface PhotoEditorProps {
  photo: EditablePhoto;
  initialEdits: PhotoEdits;
  initialMode: EditorMode;
  onDone: (edits: PhotoEdits) => void;
  onCancel: () => void;
}

/** Edits a photo's metadata; the file stays unchanged. */
export function PhotoEditor({ isVisible, ...props }: PhotoEditorProps & { isVisible: boolean }) {
  return (
    <FullScreenModal accessibilityLabel="Photo editor" isVisible={isVisible} onRequestClose={props.onCancel}>
      <PhotoEditorContent {...props} />
    </FullScreenModal>
  );
}

function PhotoEditorContent({ photo, initialEdits, initialMode, onDone, onCancel }: PhotoEditorProps) {
  const insets = useSafeAreaInsets();
  const [mode, setMode] = useState(initialMode);
  const [edits, setEdits] = useState(initialEdits);
  const updateEdits = (changes: Partial<PhotoEdits>) => setEdits((current) => ({ ...current, ...changes }));
  const updateMasks = (updater: (masks: Box[]) => Box[]) =>
    setEdits((current) => ({ ...current, plateMasks: updater(current.plateMasks) }));
  const plateSearch = usePlateSearch(photo, updateMasks);

  return (
    <>
      <EditorHeader
        title={MODES.find(({ value }) => value === mode)?.label ?? ''}
        isBusy={plateSearch.status === 'searching'}
        onCancel={onCancel}
        onDone={() => onDone(edits)}
      />
      {mode === 'crop' && (
        <CropMode
          photo={photo}
          crop={edits.crop}
          plateMasks={edits.plateMasks}
          onChange={(crop) => updateEdits({ crop })}
        />
      )}
      {mode === 'coverPlate' && (
        <CoverPlateMode
          photo={photo}
          crop={edits.crop}
          masks={edits.plateMasks}
          search={plateSearch}
          onChange={updateMasks}
        />
      )}
      {mode === 'focus' && (
        <FocusMode
          photo={photo}
          crop={edits.crop}
          focusBox={edits.focusBox}
          plateMasks={edits.plateMasks}
          onChange={(focusBox) => updateEdits({ focusBox })}
        />
      )}
      <View style={[styles.modes, { paddingBottom: insets.bottom + 12 }]}>
        <SegmentedControl isProportional segments={MODES} value={mode} onChange={setMode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ modes: { paddingHorizontal: spacing.screenMargin, paddingTop: 12 } });
