import { useMe } from '../session/sessionHooks';
import { useAppConfig } from '../useAppConfig';

export function useIsPlateLookupAvailable(): boolean {
  const country = useMe().data?.country;
  const { flags } = useAppConfig();
  return country === 'NL' && flags.plateLookup;
}
