import { SeenBeforeLink } from '../../../components/SeenBeforeLink';
import { useSpotField, useSpotForm } from '../spotFormStore';

export function SeenBeforeRow() {
  return <SeenBeforeLink spotId={useSpotForm().initialDraft.id} plate={useSpotField('plate')} />;
}
