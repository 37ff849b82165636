import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormLayout } from '../../ui/FormLayout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { formatRadius } from './formatRadius';
import { useZoneForm } from './useZoneForm';
import { ZoneCenterPicker } from './ZoneCenterPicker';

const RADIUS_SEGMENTS = [200, 500, 1000, 2000, 5000].map((radiusMeters) => ({
  value: String(radiusMeters),
  label: formatRadius(radiusMeters),
}));

export function PrivacyZoneScreen({ route }: RootScreenProps<'PrivacyZone'>) {
  const savedZone = route.params?.zone;
  const form = useZoneForm(savedZone);
  const footer = (
    <>
      <ErrorText message={form.formError} />
      <Button label="Save zone" isBusy={form.isSaving} isDisabled={form.isDeleting} onPress={form.saveZone} />
    </>
  );

  return (
    <Screen>
      <BackHeader title={savedZone ? 'Edit zone' : 'New zone'}>
        {savedZone && (
          <TextButton
            label="Delete"
            accessibilityLabel="Delete zone"
            color="dangerText"
            isBusy={form.isDeleting}
            isDisabled={form.isSaving}
            onPress={() => void form.confirmDeletion()}
          />
        )}
      </BackHeader>
      <FormLayout footer={footer}>
        <ZoneCenterPicker circle={form.circle} onChange={(center) => form.changeValues({ center })} />
        <TextField
          label="Name"
          placeholder="Home, school or work"
          returnKeyType="done"
          value={form.values.name}
          error={form.nameError}
          onChangeText={(name) => form.changeValues({ name })}
        />
        <View style={styles.radius}>
          <Text variant="label" color="textSecondary">
            Radius
          </Text>
          <SegmentedControl
            segments={RADIUS_SEGMENTS}
            value={String(form.values.radiusMeters)}
            onChange={(value) => form.changeValues({ radiusMeters: Number(value) })}
          />
          <Text variant="caption" color="textSecondary">
            Put the centre a little way from your door, so that the pins around the zone don’t point to it.
          </Text>
        </View>
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ radius: { gap: 6 } });
