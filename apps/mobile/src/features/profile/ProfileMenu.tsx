import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import { useBlockUser } from '../../components/people/useBlockUser';
import { useFollowerRemoval } from '../../components/people/useFollowerRemoval';
import { useShareProfile } from '../../components/people/useShareProfile';
import { ReportSheet } from '../../components/report/ReportSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Profile } from '../../services/people/peopleQueries';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';

export function ProfileMenu({ profile }: { profile: Profile }) {
  const navigation = useAppNavigation();
  const shareProfile = useShareProfile();
  const requestBlock = useBlockUser();
  const { requestRemoval } = useFollowerRemoval(profile);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function blockAndGoBack(): Promise<void> {
    if ((await requestBlock(profile)) && navigation.isFocused()) navigation.goBack();
  }

  const removeAction = { title: 'Remove follower', icon: UserRoundMinus, onPress: requestRemoval };
  const actions: SheetAction[] = [
    { title: 'Share profile', icon: Share, onPress: () => shareProfile(profile) },
    ...(profile.followerStatus === 'active' ? [removeAction] : []),
    { title: 'Report', icon: Flag, onPress: () => setOpenSheet('report') },
    { title: 'Block', icon: Ban, isDestructive: true, onPress: () => void blockAndGoBack() },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={`@${profile.handle}`}
        actions={actions}
        onRequestClose={closeSheet}
      />
      <ReportSheet
        target={openSheet === 'report' ? { type: 'user', id: profile.id } : null}
        onRequestClose={closeSheet}
      />
    </>
  );
}
