import { PIN_DELAY_HOURS } from '@carspotting/domain/locationPrivacy';
import Clock from 'lucide-react-native/icons/clock';
import { ActivityIndicator } from 'react-native';
import { getData } from '../../api/apiClient';
import { getErrorMessage } from '../../api/apiError';
import { useApi } from '../../services/ServicesContext';
import { useLocationPrivacy, useLocationPrivacyChange } from '../../services/useLocationPrivacy';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextButton } from '../../ui/TextButton';
import { useToast } from '../../ui/Toast';

const ROW_PROPS = {
  icon: Clock,
  title: 'Delay pins',
  subtitle: `Others see where you spotted a car after ${PIN_DELAY_HOURS} hours`,
};

/** Moves at once, and back again when the change cannot be saved. It shows no switch while the value is unknown. */
export function PinDelaySwitch() {
  const api = useApi();
  const showToast = useToast();
  const privacy = useLocationPrivacy();
  const change = useLocationPrivacyChange((isPinDelayEnabled: boolean) =>
    getData(api.PATCH('/v1/me/location-privacy', { body: { isPinDelayEnabled } })),
  );

  if (!privacy.data) {
    const retryButton = (
      <TextButton label="Retry" accessibilityLabel="Reload Delay pins" onPress={() => void privacy.refetch()} />
    );
    return <ListRow {...ROW_PROPS} trailing={privacy.isError ? retryButton : <ActivityIndicator />} />;
  }
  return (
    <SwitchRow
      {...ROW_PROPS}
      value={change.isPending ? change.variables : privacy.data.isPinDelayEnabled}
      isDisabled={change.isPending}
      onChange={(isEnabled) => change.mutate(isEnabled, { onError: (error) => showToast(getErrorMessage(error)) })}
    />
  );
}
