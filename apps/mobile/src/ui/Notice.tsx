import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';
import type { ColorName } from './theme';
import { useHasLargeText } from './useTextScaledWidth';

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
  const isStacked = useHasLargeText();
  return (
    <Panel aria-live="polite" style={isStacked ? styles.stackedNotice : styles.notice}>
      <Icon icon={icon} size={isStacked ? 28 : 20} color={iconColor} />
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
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
  stackedNotice: { gap: 4 },
  content: { gap: 2 },
  inlineContent: { flex: 1 },
  actions: { marginBottom: -10, flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});
