import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { Notice } from '../../ui/Notice';
import { spacing } from '../../ui/theme';

const RULES = [
  { icon: Camera, title: 'Post your own photos', message: 'Only cars that you saw and photographed yourself.' },
  {
    icon: ShieldCheck,
    title: 'Spot safely',
    message: 'Never while driving. Stay off private land, don’t touch the car and don’t follow it.',
  },
  {
    icon: House,
    title: 'Respect owners',
    message: 'Don’t reveal where someone lives or who they are. Leave out the location of a car on its own driveway.',
  },
  {
    icon: HeartHandshake,
    title: 'Be decent',
    message: 'No harassment, hate, sexual content, threats or spam, in photos or in comments.',
  },
  {
    icon: Target,
    title: 'Keep it honest',
    message: 'Name the car as well as you can. Not sure? Leave the model open and let others help.',
  },
  {
    icon: Flag,
    title: 'Report what’s wrong',
    message: 'Moderators read every report. They can remove content and suspend accounts, and they tell you why.',
  },
];

export function CommunityRulesScreen() {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <BackHeader title="Community rules" />
      <ScrollView
        contentContainerStyle={{
          padding: spacing.screenMargin,
          paddingBottom: insets.bottom + 16,
          gap: spacing.gridGap,
        }}
      >
        {RULES.map((rule) => (
          <Notice key={rule.title} {...rule} />
        ))}
      </ScrollView>
    </Screen>
  );
}
