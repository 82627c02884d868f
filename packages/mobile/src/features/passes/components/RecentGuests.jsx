import { normalisePlate, spacePlate } from '@ograda/shared/plates';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Plate, Row, RowGroup, Section } from '../../../components/ui';

const GUESTS_SHOWN = 5;

/** The latest different cars among `passes`. A tap fills the form in with one. */
export function RecentGuests({ form, passes }) {
  const { t } = useTranslation('passes');
  const typed = normalisePlate(useWatch({ control: form.control, name: 'plate' }));
  const guests = passes
    .filter((pass) => pass.plate && pass === passes.find(({ plate }) => plate === pass.plate))
    .slice(0, GUESTS_SHOWN);

  function fillIn({ plate, guestName }) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('plate', spacePlate(plate), options);
    form.setValue('guestName', guestName, options);
    Keyboard.dismiss();
  }

  if (guests.length === 0) return null;
  return (
    <Section label={t('recent')}>
      <RowGroup>
        {guests.map((guest) => (
          <Row
            key={guest.plate}
            leading={
              <View>
                <Plate small number={guest.plate} />
              </View>
            }
            title={guest.guestName}
            mark={guest.plate === typed ? Check : RotateCcw}
            onPress={() => fillIn(guest)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
