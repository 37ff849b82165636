import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { SearchField } from '../../ui/SearchField';
import { TextButton } from '../../ui/TextButton';
import { spacing } from '../../ui/theme';

interface GarageSearchBarProps {
  value: string;
  onChangeText: (text: string) => void;
  onCancel: () => void;
}

/** Replaces the title during a search. Android's back button cancels it. */
export function GarageSearchBar({ value, onChangeText, onCancel }: GarageSearchBarProps) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onCancel();
        return true;
      });
      return () => subscription.remove();
    }, [onCancel]),
  );
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField autoFocus label="Brand, model or trim" value={value} onChangeText={onChangeText} />
      </View>
      <TextButton label="Cancel" color="text" variant="body" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: spacing.screenMargin, flexDirection: 'row', alignItems: 'center', gap: 14 },
  field: { flex: 1 },
});
