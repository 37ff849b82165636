import { handleSchema } from '@carspotting/domain/account';
import { skipToken, useQuery } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { getData } from '../api/apiClient';
import { useApi } from '../services/ServicesContext';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';
import { useDebouncedValue } from '../ui/useDebouncedValue';

interface HandleFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Returns undefined while `handleText` is invalid, still being typed or not checked yet. */
function useHandleAvailability(handleText: string): boolean | undefined {
  const api = useApi();
  const settledText = useDebouncedValue(handleText);
  const handle = handleSchema.safeParse(settledText).data;
  const { data } = useQuery({
    queryKey: ['handleAvailability', handle],
    queryFn: handle ? () => getData(api.GET('/v1/handles/{handle}', { params: { path: { handle } } })) : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
  return settledText === handleText ? data?.isAvailable : undefined;
}

/** A handle input that shows, while the user types, whether the handle is free. */
export function HandleField({ value, error, onChangeText, onSubmit }: HandleFieldProps) {
  const isAvailable = useHandleAvailability(value);
  return (
    <TextField
      label="Handle"
      placeholder="your_handle"
      hint="3 to 20 letters, numbers or underscores."
      icon={AtSign}
      value={value}
      error={error ?? (isAvailable === false ? 'That handle is taken.' : null)}
      trailing={isAvailable && <Icon icon={CircleCheck} color="successText" />}
      autoCapitalize="none"
      autoComplete="username-new"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
    />
  );
}
