import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii, sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';

interface CollapsibleSectionProps {
  title: string;
  icon: LucideIcon;
  /** Shown while the section is collapsed. */
  summary: string;
  /** Expands the section, which stays expanded once the error is fixed. */
  hasError: boolean;
  children: ReactNode;
}

export function CollapsibleSection({ title, icon, summary, hasError, children }: CollapsibleSectionProps) {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <View style={styles.panel}>
      <Touchable
        aria-label={isExpanded ? title : `${title}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        {!isStacked && <Icon icon={icon} />}
        <View style={isStacked ? styles.stackedTexts : styles.inlineTexts}>
          <Text variant="bodyStrong">{title}</Text>
          {!isExpanded && (
            <Text variant="caption" color="textSecondary" numberOfLines={isStacked ? 2 : 1} style={styles.summary}>
              {summary}
            </Text>
          )}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { paddingHorizontal: 14, borderRadius: radii.panel, backgroundColor: colors.surface },
  header: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: 10 },
  inlineTexts: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 10 },
  stackedTexts: { flex: 1, paddingVertical: 8 },
  summary: { flexShrink: 1 },
  content: { paddingTop: 4, paddingBottom: 14, gap: 14 },
}));
