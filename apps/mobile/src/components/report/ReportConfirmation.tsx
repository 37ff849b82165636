import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';

export function ReportConfirmation({ onDone }: { onDone: () => void }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.container}>
      <View style={styles.disc}>
        <Icon icon={ShieldCheck} size={32} color="accentText" />
      </View>
      <Text role="heading" variant="figure" align="center">
        Thanks for telling us
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        A moderator will take a look and remove anything that breaks the community rules.
      </Text>
      <Button label="Done" onPress={onDone} style={styles.button} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { alignItems: 'center', gap: 6 },
  disc: { marginVertical: 8, padding: 18, borderRadius: radii.pill, backgroundColor: colors.accentSurface },
  message: { maxWidth: 300 },
  button: { marginTop: 16, alignSelf: 'stretch' },
}));
