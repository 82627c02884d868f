import { MAX_PASS_HOURS } from '@ograda/shared/limits';
import { isFuture } from 'date-fns/isFuture';
import { useEffect, useReducer, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chips, FieldFrame, RowGroup, Section } from '../../../components/ui';
import { fromDraft } from '../hours';
import { MomentPicker } from './MomentPicker';
import { MomentRow } from './MomentRow';

const QUICK_HOURS = [2, 24, MAX_PASS_HOURS];
const EDGES = ['startsAt', 'endsAt'];
const REDRAW_MS = 10_000;

/** A pass that starts now moves on with the clock while the form is open. */
function useRedrawAsTimePasses() {
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_MS);
    return () => clearInterval(timer);
  }, []);
}

export function HoursField({ form }) {
  const { t } = useTranslation('passes');
  const draft = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const [picking, setPicking] = useState(null);
  const pass = fromDraft(draft);
  useRedrawAsTimePasses();

  function change(values) {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.trigger(EDGES);
  }

  function openPicker(edge) {
    Keyboard.dismiss();
    setPicking({ edge, initial: new Date(pass[edge]) });
  }

  function pick(moment) {
    setPicking(null);
    if (picking.edge === 'endsAt') change({ endsAt: moment.toISOString(), hours: null });
    else change({ startsAt: isFuture(moment) ? moment.toISOString() : null });
  }

  return (
    <Section label={t('howLong')}>
      <Chips
        label={t('howLong')}
        options={[
          ...QUICK_HOURS.map((value) => ({ value, label: t(`lengths.${value}`) })),
          { value: null, label: t('lengths.other') },
        ]}
        value={draft.hours}
        onChange={(hours) => (hours ? change({ hours, endsAt: null }) : openPicker('endsAt'))}
      />
      <FieldFrame error={errors.startsAt ?? errors.endsAt}>
        <RowGroup>
          {EDGES.map((edge) => (
            <MomentRow key={edge} pass={pass} edge={edge} onPress={() => openPicker(edge)} />
          ))}
        </RowGroup>
      </FieldFrame>
      {picking && (
        <MomentPicker
          title={t(picking.edge)}
          initial={picking.initial}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </Section>
  );
}
