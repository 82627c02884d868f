import { intlLocaleOf } from '@ograda/shared/accounts';
import DateTimePicker from '@react-native-community/datetimepicker';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components/ui';

/** Asks for a date and a time while it is rendered. This is iOS's; the others lie beside it. */
export function MomentPicker({ title, initial, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const [moment, setMoment] = useState(initial);
  const done = <Button label={t('done')} onPress={() => onPick(moment)} />;

  return (
    <Sheet title={title} footer={done} onClose={onClose}>
      <DateTimePicker
        accessibilityLabel={title}
        mode="datetime"
        display="spinner"
        locale={intlLocaleOf(i18n.language)}
        minimumDate={startOfToday()}
        value={moment}
        onValueChange={(event, picked) => setMoment(picked)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
