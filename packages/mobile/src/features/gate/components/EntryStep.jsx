import { spacePlate } from '@ograda/shared/plates';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToConfirm, Button, ButtonRow, StatusPill } from '../../../components/ui';
import { toastDone } from '../../../lib/toast';
import { useGateAnswer, useTakeOffGate, useUndoTick } from '../api';

/** Every row has the same buttons, so each is read out with its plate. */
const PlateButton = ({ plate, label, ...props }) => (
  <Button small label={label} aria-label={`${label}: ${plate}`} {...props} />
);

function EnterByHand({ associationId, entry: { number, gateState } }) {
  const { t } = useTranslation('gate');
  const plate = spacePlate(number);
  const answer = useGateAnswer(associationId, number, {
    onSuccess: (_, given) => toastDone(t(`ticked.${given}`, { plate })),
  });

  return (
    <View className="gap-2.5">
      {gateState === 'not_recognised' && <StatusPill tone="problem" label={t('notWorking')} />}
      <ButtonRow>
        <PlateButton
          plate={plate}
          variant="soft"
          icon={Check}
          className="grow"
          label={t('entered')}
          onPress={() => answer.run('recognised')}
        />
        <PlateButton
          plate={plate}
          variant="plain"
          className="grow"
          label={t('refused')}
          onPress={() => answer.run('not_recognised')}
        />
      </ButtonRow>
    </View>
  );
}

function TakeOff({ associationId, manual, entry: { number, member } }) {
  const { t } = useTranslation('gate');
  const plate = spacePlate(number);
  const takeOff = useTakeOffGate(associationId, number, {
    onSuccess: () => toastDone(t(manual ? 'ticked.removed' : 'takeOff.done', { plate })),
  });

  async function askAndTakeOff() {
    const question = {
      title: t('takeOff.title', { plate }),
      text: t('takeOff.text', { context: member && 'wanted' }),
      action: t('takeOff.action'),
    };
    if (await askToConfirm(question)) await takeOff.run();
  }

  return manual ? (
    <PlateButton
      plate={plate}
      variant="soft"
      icon={Check}
      label={t('takenOff')}
      onPress={() => takeOff.run()}
    />
  ) : (
    <PlateButton
      plate={plate}
      variant="plain"
      label={t('takeOff.action')}
      onPress={askAndTakeOff}
    />
  );
}

const TICKS = {
  recognised: { tone: 'good', words: 'entered' },
  not_recognised: { tone: 'problem', words: 'refused' },
  removed: { tone: 'good', words: 'takenOff' },
};

function UndoTick({ associationId, entry: { number, tick } }) {
  const { t } = useTranslation('gate');
  const plate = spacePlate(number);
  const undo = useUndoTick(associationId, number, {
    onSuccess: () => toastDone(t('undone', { plate })),
  });

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2.5">
      <View>
        <StatusPill tone={TICKS[tick].tone} label={t(TICKS[tick].words)} />
      </View>
      <PlateButton
        plate={plate}
        variant="plain"
        icon={Undo2}
        label={t('undo')}
        onPress={() => undo.run()}
      />
    </View>
  );
}

/** What the admin can do about a plate, or else what it is waiting for. */
export function EntryStep({ list, ...props }) {
  const { t } = useTranslation('gate');
  const { manual, entry } = props;
  if (list === 'ticked') return <UndoTick {...props} />;
  if (manual && list === 'to_add') return <EnterByHand {...props} />;
  if (manual || list === 'foreign') return <TakeOff {...props} />;
  if (entry.gateState !== 'not_recognised')
    return <StatusPill tone="waiting" label={t('waiting')} />;

  return (
    <View className="gap-2.5">
      <StatusPill tone="problem" label={t('notWorking')} />
      {entry.member && (
        <Button
          small
          variant="plain"
          label={t('openMember')}
          href={`/admin/members/${entry.member.id}`}
        />
      )}
    </View>
  );
}
