import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { formatPower } from '@carspotting/domain/power';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { SpotDraftFields } from '../../../storage/spotDraft';
import { joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { useSpotField, useSpotFormValue } from '../spotFormStore';
import { listConflictingFields, type LookupFieldName, type PlateLookupResult } from './lookupRules';
import type { PlateLookupState } from './plateLookupController';
import { StatusLine } from '../fields/StatusLine';

/** The progress or failure of the latest request. */
export function RequestStatus({ state, isOffline }: { state: PlateLookupState; isOffline: boolean }) {
  if (state.status === 'reading') return <StatusLine icon={ScanLine} text="Reading the plate…" />;
  if (state.status === 'failed') {
    const { message, hint } = state;
    return <StatusLine icon={CircleAlert} iconColor="dangerText" textColor="dangerText" text={message} hint={hint} />;
  }
  if (state.status !== 'deferred') return null;
  if (isOffline)
    return <StatusLine icon={WifiOff} text="No connection" hint="Look this plate up once you’re online." />;
  return <StatusLine icon={Wifi} iconColor="successText" text="Back online. Look up this plate?" />;
}

/** What a lookup has left in the form. `isPlateChanged` means that it was the lookup of another plate. */
export function FilledStatus({ isPlateChanged, onClear }: { isPlateChanged: boolean; onClear: () => void }) {
  const likelyEdition = useSpotField('likelyEdition');
  const clearButton = <TextButton label="Clear lookup" variant="captionStrong" onPress={onClear} />;
  if (isPlateChanged) {
    return (
      <StatusLine icon={History} text="Details are from the previous plate">
        {clearButton}
      </StatusLine>
    );
  }
  const editionText = likelyEdition && (
    <>
      Likely edition: <Text variant="captionStrong">{likelyEdition}</Text>
    </>
  );
  return (
    <StatusLine icon={CircleCheck} iconColor="successText" text={editionText ?? 'Vehicle found'}>
      {clearButton}
    </StatusLine>
  );
}

function formatResultValue(result: PlateLookupResult, name: LookupFieldName): string {
  const isPower = name === 'powerCombustionKw' || name === 'powerElectricKw';
  return isPower ? formatPower(result[name] ?? 0) : String(result[name]);
}

/** Names the whole car when the brand differs, and otherwise the differing values. Empty without a conflict. */
function describeConflict(fields: SpotDraftFields, result: PlateLookupResult): string {
  const names = listConflictingFields(fields, result);
  if (names.includes('brandId')) return `${getBrandName(result.brandId)} ${result.modelName ?? ''}`.trim();
  return joinDetails(names.map((name) => formatResultValue(result, name)));
}

/** Offers the registry's values for the fields in which the user has entered others. */
export function ConflictStatus({ result, onAccept }: { result: PlateLookupResult; onAccept: () => void }) {
  const registryValues = useSpotFormValue(({ draft }) => describeConflict(draft.fields, result));
  if (!registryValues) return null;
  return (
    <StatusLine
      icon={CircleAlert}
      iconColor="accentText"
      text={
        <>
          The registry says <Text variant="captionStrong">{registryValues}</Text>
        </>
      }
      hint="We kept what you entered."
    >
      <TextButton label="Replace mine" variant="captionStrong" onPress={onAccept} />
    </StatusLine>
  );
}
