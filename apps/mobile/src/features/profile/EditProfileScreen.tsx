import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { ProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAdapters } from '../../services/ServicesContext';
import { useMe } from '../../services/session/sessionHooks';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { dialogs } = useAdapters();
  const me = useMe().data;
  const [formStatus, setFormStatus] = useState<'unchanged' | 'edited' | 'saved'>('unchanged');

  async function confirmDiscard(leaveAction: NavigationAction): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(leaveAction);
  }

  usePreventRemove(formStatus === 'edited', ({ data }) => void confirmDiscard(data.action));
  // An effect, so that `usePreventRemove` is off by then.
  useEffect(() => {
    if (formStatus === 'saved') navigation.goBack();
  }, [formStatus, navigation]);

  return (
    <Screen>
      <BackHeader title="Edit profile" />
      {me && (
        <ProfileForm
          me={me}
          submitLabel="Save profile"
          onEdited={() => setFormStatus('edited')}
          onSaved={() => setFormStatus('saved')}
        />
      )}
    </Screen>
  );
}
