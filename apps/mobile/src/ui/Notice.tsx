import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';
import type { ColorName } from './theme';

interface NoticeProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
  /** `TextButton`s below the message. */
  children?: ReactNode;
}

/** An explanation within a screen: a denied permission, a hidden spot, a failed upload. */
export function Notice({ icon, iconColor = 'accentText', title, message, children }: NoticeProps) {
  return (
    <Panel aria-live="polite" style={styles.notice}>
      <Icon icon={icon} color={iconColor} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        {message && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, gap: 2 },
  actions: { marginBottom: -10, flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});
