import { handleSchema } from '@carspotting/domain/account';
import { countryCodeSchema } from '@carspotting/domain/countries';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getData } from '../api/apiClient';
import { ApiRequestError, getErrorMessage } from '../api/apiError';
import type { Me } from '../api/types';
import { queryKeys } from '../services/cache/sharedQueries';
import { useAdapters, useApi } from '../services/ServicesContext';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { FormLayout } from '../ui/FormLayout';
import { RowPanel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useHasLargeText } from '../ui/useTextScaledWidth';
import { AvatarPicker } from './AvatarPicker';
import { CountryRow } from './CountryRow';
import { HandleField } from './HandleField';

interface ProfileFormProps {
  me: Me;
  header?: ReactNode;
  submitLabel: string;
  /** Called on each change of the handle or the country. */
  onEdited?: () => void;
  onSaved?: () => void;
}

interface ProfileErrors {
  handle?: string;
  country?: string;
  request?: string;
}

/** Edits the user's avatar, handle and country. */
export function ProfileForm({ me, header, submitLabel, onEdited, onSaved }: ProfileFormProps) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { device } = useAdapters();
  const [handleText, setHandleText] = useState(me.handle ?? '');
  const [country, setCountry] = useState(
    () => me.country ?? countryCodeSchema.safeParse(device.getRegionCode()).data ?? null,
  );
  const [errors, setErrors] = useState<ProfileErrors>({});
  // Below a `header` in large text, the optional avatar would push the handle and its error off the screen.
  const isAvatarLast = useHasLargeText() && header !== undefined;

  const saveProfile = useMutation({
    mutationFn: (body: { handle: string; country: string }) => getData(api.PATCH('/v1/me', { body })),
    onSuccess: (savedMe) => {
      queryClient.setQueryData(queryKeys.me, savedMe);
      void queryClient.invalidateQueries({ refetchType: 'active' });
      onSaved?.();
    },
    onError: (error) => {
      const isHandleTaken = error instanceof ApiRequestError && error.code === 'handle_taken';
      setErrors({ [isHandleTaken ? 'handle' : 'request']: getErrorMessage(error) });
    },
  });

  function submitProfile(): void {
    const { data: handle, error } = handleSchema.safeParse(handleText);
    setErrors({ handle: error?.issues[0]?.message, country: country ? undefined : 'Choose your country' });
    if (handle && country && !saveProfile.isPending) saveProfile.mutate({ handle, country });
  }

  const avatarPicker = (
    <View style={styles.avatar}>
      <AvatarPicker user={me} />
    </View>
  );
  const footer = (
    <>
      <ErrorText message={errors.request} />
      <Button label={submitLabel} isBusy={saveProfile.isPending} onPress={submitProfile} />
    </>
  );

  return (
    <FormLayout footer={footer}>
      {header}
      {!isAvatarLast && avatarPicker}
      <HandleField
        value={handleText}
        error={errors.handle}
        onSubmit={submitProfile}
        onChangeText={(text) => {
          setHandleText(text);
          onEdited?.();
          setErrors({});
        }}
      />
      <RowPanel>
        <CountryRow
          countryCode={country}
          onChange={(countryCode) => {
            setCountry(countryCode);
            onEdited?.();
            setErrors({});
          }}
        />
      </RowPanel>
      <ErrorText message={errors.country} />
      <Text variant="caption" color="textSecondary">
        Your country sets your leaderboard. In the Netherlands you can also look up plates.
      </Text>
      {isAvatarLast && avatarPicker}
    </FormLayout>
  );
}

const styles = StyleSheet.create({ avatar: { paddingVertical: 12, alignItems: 'center' } });
