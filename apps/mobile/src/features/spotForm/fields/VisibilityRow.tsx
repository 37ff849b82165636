import { SPOT_VISIBILITIES } from '@carspotting/domain/spotFields';
import Globe from 'lucide-react-native/icons/globe';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '../../../services/session/sessionHooks';
import { ActionSheet } from '../../../ui/ActionSheet';
import { ValueRow } from '../../../ui/ValueRow';
import { useSpotField, useSpotForm } from '../spotFormStore';

const OPTIONS = {
  public: { title: 'Everyone', subtitle: 'Also in Discover and Search', icon: Globe },
  followers: { title: 'Followers', subtitle: 'Only people who follow you', icon: Users },
};

export function VisibilityRow() {
  const form = useSpotForm();
  const visibility = useSpotField('visibility');
  const isPrivateAccount = useMe().data?.isPrivate;
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const actions = SPOT_VISIBILITIES.map((value) => ({
    ...OPTIONS[value],
    ...(isPrivateAccount && value === 'public' && { subtitle: 'Only your followers while your account is private' }),
    isSelected: value === visibility,
    onPress: () => form.updateFields({ visibility: value }),
  }));

  return (
    <View>
      <ValueRow label="Visible to" value={OPTIONS[visibility].title} onPress={() => setIsMenuVisible(true)} />
      <ActionSheet
        isVisible={isMenuVisible}
        title="Who can see this spot?"
        actions={actions}
        onRequestClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
}
