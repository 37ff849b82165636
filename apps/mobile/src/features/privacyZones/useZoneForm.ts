import { wrapLongitude, type Coordinates } from '@carspotting/domain/coordinates';
import { zoneNameSchema, type ZoneCircle } from '@carspotting/domain/locationPrivacy';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { getData } from '../../api/apiClient';
import { getErrorMessage } from '../../api/apiError';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAdapters, useApi } from '../../services/ServicesContext';
import { useLocationPrivacyChange, type PrivacyZone } from '../../services/useLocationPrivacy';
import { useToast } from '../../ui/Toast';

const DEFAULT_RADIUS_METERS = 500;

interface ZoneValues {
  name: string;
  center: Coordinates | null;
  radiusMeters: number;
}

interface ZoneForm {
  values: ZoneValues;
  circle: ZoneCircle | null;
  nameError: string | undefined;
  formError: string | undefined;
  isSaving: boolean;
  isDeleting: boolean;
  changeValues: (changes: Partial<ZoneValues>) => void;
  saveZone: () => void;
  confirmDeletion: () => Promise<void>;
}

function buildInitialValues(zone: PrivacyZone | undefined): ZoneValues {
  if (!zone) return { name: '', center: null, radiusMeters: DEFAULT_RADIUS_METERS };
  return { name: zone.name, center: { lat: zone.lat, lng: zone.lng }, radiusMeters: zone.radiusMeters };
}

/** Edits `savedZone`, or a new zone without it. It closes the screen after a write, and asks before changes are lost. */
export function useZoneForm(savedZone: PrivacyZone | undefined): ZoneForm {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { device, dialogs } = useAdapters();
  const [params] = useState(() => ({ path: { zoneId: savedZone?.id ?? device.createUuid() } }));
  const [initialValues] = useState(() => buildInitialValues(savedZone));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isFinishedRef = useRef(false);
  const { center, radiusMeters } = values;
  const circle = useMemo(() => center && { ...center, radiusMeters }, [center, radiusMeters]);
  const name = zoneNameSchema.safeParse(values.name);

  /** A null `body` deletes the zone. */
  const write = useLocationPrivacyChange((body: Omit<PrivacyZone, 'id'> | null) =>
    getData(
      body
        ? api.PUT('/v1/me/privacy-zones/{zoneId}', { params, body })
        : api.DELETE('/v1/me/privacy-zones/{zoneId}', { params }),
    ),
  );

  function closeForm(message: string): void {
    isFinishedRef.current = true;
    showToast(message);
    navigation.goBack();
  }

  function saveZone(): void {
    setIsSubmitted(true);
    if (!circle || !name.success || write.isPending) return;
    const body = { ...circle, lng: wrapLongitude(circle.lng), name: name.data };
    write.mutate(body, { onSuccess: () => closeForm('Zone saved') });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this zone?',
      message: 'Others will see the pin and town of your spots inside it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) write.mutate(null, { onSuccess: () => closeForm('Zone deleted') });
  }

  function confirmDiscard(): Promise<boolean> {
    const labels = { confirmLabel: 'Discard', cancelLabel: 'Keep editing' };
    return dialogs.requestConfirmation({ title: 'Discard your changes?', ...labels, isDestructive: true });
  }

  usePreventRemove(values !== initialValues, ({ data }) => {
    if (isFinishedRef.current) navigation.dispatch(data.action);
    else if (write.isPending) showToast('Still saving your zone…');
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const centerError = isSubmitted && !circle ? 'Choose where the zone is first.' : undefined;
  return {
    values,
    circle,
    nameError: isSubmitted ? name.error?.issues[0]?.message : undefined,
    formError: write.error ? getErrorMessage(write.error) : centerError,
    isSaving: write.isPending && write.variables !== null,
    isDeleting: write.isPending && write.variables === null,
    changeValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    saveZone,
    confirmDeletion,
  };
}
