import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  FieldFrame,
  IconButton,
  Notice,
  Row,
  RowGroup,
  Sheet,
} from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { explainError } from '../../../lib/errors';
import { useTickets } from '../api';
import { findOwnLocation, formatCoordinates } from '../location';
import { canShowMap, PinMap } from './PinMap';

const NOWHERE = { lat: null, lng: null };

function PinSheet({ place, onChoose, onClose }) {
  const { t } = useTranslation('tickets');
  const { association } = useMembership();
  const [pin, setPin] = useState(place);
  // Addresses are never looked up, so an earlier ticket is the only hint of where the complex is.
  const earlier = useTickets(association.id).data?.items.find(({ lat }) => lat !== null);

  return (
    <Sheet
      title={t('location.pin')}
      text={t('location.pinHint')}
      onClose={onClose}
      footer={<Button label={t('location.usePin')} disabled={!pin} onPress={() => onChoose(pin)} />}
    >
      <PinMap pin={pin} near={place ?? earlier ?? null} onMove={setPin} className="h-80" />
    </Sheet>
  );
}

/** Fills the form's `lat` and `lng`, from the device's position or a pin. */
export function LocationField({ form }) {
  const { t } = useTranslation('tickets');
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const [failure, setFailure] = useState(null);
  const [pinning, setPinning] = useState(false);
  const place = lat == null || lng == null ? null : { lat, lng };
  const startPinning = canShowMap() ? () => setPinning(true) : undefined;
  const wayOn = startPinning ? t('location.pinOrSkip') : t('location.skip');

  function choose(chosen) {
    for (const name of ['lat', 'lng']) form.setValue(name, chosen[name], { shouldDirty: true });
    setFailure(null);
    setPinning(false);
  }

  return (
    <FieldFrame label={t('optional', { label: t('location.label') })}>
      {place ? (
        <>
          <PinMap key={formatCoordinates(place)} pin={place} className="pointer-events-none h-36" />
          <RowGroup>
            <Row
              icon={MapPin}
              tone="accent"
              title={t('location.added')}
              detail={formatCoordinates(place)}
              onPress={startPinning}
              trailing={
                <IconButton icon={X} label={t('location.remove')} onPress={() => choose(NOWHERE)} />
              }
            />
          </RowGroup>
        </>
      ) : (
        <ButtonRow>
          <Button
            small
            variant="plain"
            className="grow"
            icon={LocateFixed}
            label={t('location.mine')}
            onPress={() => findOwnLocation().then(choose, setFailure)}
          />
          {startPinning && (
            <Button
              small
              variant="plain"
              className="grow"
              icon={MapPin}
              label={t('location.pin')}
              onPress={startPinning}
            />
          )}
        </ButtonRow>
      )}
      {failure && <Notice text={`${explainError(failure)} ${wayOn}`} />}
      {pinning && <PinSheet place={place} onChoose={choose} onClose={() => setPinning(false)} />}
    </FieldFrame>
  );
}
