import { convertKwToHorsepower, formatPower } from '@carspotting/domain/power';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Panel } from '../../../ui/Panel';
import { DEFAULT_MAX_FONT_SCALE, Text } from '../../../ui/Text';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import type { DisplayedSpot } from '../displayedSpot';

/** Scaled with the text, it wraps a panel whose longest label would not fit half a row. */
const EQUAL_PANEL_BASIS = 80;

interface SpecPanelProps {
  icon: LucideIcon;
  label: string;
  figure: number;
  unit?: string;
  note?: string;
  accessibilityLabel: string;
  /** The number of panels. A single one is laid out as one line. */
  figureCount: number;
}

function SpecPanel({ icon, label, figure, unit, note, accessibilityLabel, figureCount }: SpecPanelProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, DEFAULT_MAX_FONT_SCALE);
  const hasLargeText = useHasLargeText();
  const isInline = figureCount === 1;
  // Three panels in one row are sized by their content, since equal ones do not fit a small phone.
  const equalWidthStyle = (figureCount < 3 || hasLargeText) && { flexBasis: EQUAL_PANEL_BASIS * fontScale };
  return (
    <Panel
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.panel, equalWidthStyle, isInline && styles.inlinePanel]}
    >
      <View style={[styles.labelRow, isInline && styles.inlineLabelRow]}>
        <Icon icon={icon} size={13} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant={isInline ? 'heading' : 'figure'}>
        {figure}
        {unit && (
          <Text variant="tileTitle" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </Panel>
  );
}

interface PowerPanelProps extends Pick<SpecPanelProps, 'icon' | 'label' | 'figureCount'> {
  powerKw: number;
}

function PowerPanel({ icon, label, powerKw, figureCount }: PowerPanelProps) {
  return (
    <SpecPanel
      icon={icon}
      label={label}
      figureCount={figureCount}
      figure={convertKwToHorsepower(powerKw)}
      unit="hp"
      note={`${Math.round(powerKw)} kW`}
      accessibilityLabel={`${label}: ${formatPower(powerKw)}`}
    />
  );
}

/** The figures that are known. Combustion and electric power are never summed. */
export function SpotSpecs({ spot: { powerCombustionKw, powerElectricKw, year } }: { spot: DisplayedSpot }) {
  const figureCount = [powerCombustionKw, powerElectricKw, year].filter(Boolean).length;
  if (figureCount === 0) return null;
  const note = powerCombustionKw && powerElectricKw ? 'Hybrid' : undefined;
  return (
    <View style={styles.specs}>
      {!!powerCombustionKw && (
        <PowerPanel icon={Fuel} label="Engine" powerKw={powerCombustionKw} figureCount={figureCount} />
      )}
      {!!powerElectricKw && (
        <PowerPanel icon={Zap} label="Electric" powerKw={powerElectricKw} figureCount={figureCount} />
      )}
      {!!year && (
        <SpecPanel
          icon={Calendar}
          label="Year"
          figure={year}
          note={note}
          figureCount={figureCount}
          accessibilityLabel={`Year: ${year}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  specs: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  panel: { flexGrow: 1, minWidth: '26%', paddingVertical: 12, paddingLeft: 12, paddingRight: 10 },
  inlinePanel: {
    flexShrink: 1,
    paddingLeft: 14,
    paddingRight: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  inlineLabelRow: { flexGrow: 1 },
  label: { letterSpacing: 0.6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
