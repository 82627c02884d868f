import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldFrame, Sheet } from '../../../components/ui';

const DAY = 'yyyy-MM-dd';

function BrowserField({ label, onChange, onEnter, ...input }) {
  return (
    <FieldFrame label={label} error={input.value ? null : { message: 'required' }} className="grow">
      <input
        aria-label={label}
        onChange={(event) => onChange(event.target.value)}
        onKeyUp={(event) => event.key === 'Enter' && onEnter()}
        className="min-h-12 rounded-field border border-edge bg-card px-4 font-medium text-[16px] text-ink"
        {...input}
      />
    </FieldFrame>
  );
}

export function MomentPicker({ title, initial, onPick, onClose }) {
  const { t } = useTranslation('passes');
  const [day, setDay] = useState(format(initial, DAY));
  const [time, setTime] = useState(format(initial, 'HH:mm'));
  const moment = new Date(`${day}T${time}`);
  const pick = () => isValid(moment) && onPick(moment);
  const done = <Button label={t('done')} disabled={!isValid(moment)} onPress={pick} />;

  return (
    <Sheet title={title} footer={done} onClose={onClose}>
      <View className="flex-row flex-wrap gap-3">
        <BrowserField
          type="date"
          label={t('date')}
          min={format(Date.now(), DAY)}
          // Without it, a browser takes six digits for the year.
          max="9999-12-31"
          value={day}
          onChange={setDay}
          onEnter={pick}
        />
        <BrowserField
          type="time"
          label={t('hour')}
          value={time}
          onChange={setTime}
          onEnter={pick}
        />
      </View>
    </Sheet>
  );
}
