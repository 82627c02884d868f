import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, Text } from '../../../components/ui';
import { formatDay, formatRon, joinFacts } from '../../../lib/format';
import { nameSender, stateOfCredit } from '../credits';
import { CreditState } from './CreditRow';
import { RecordCredit } from './RecordCredit';

function CreditFacts({ credit }) {
  const { t } = useTranslation('statements');
  const { member, reference, expectedRon, settledOn, text } = credit;
  const explanation = t(`explained.${stateOfCredit(credit)}`, {
    context: credit.linked ? undefined : 'unlinked',
    reference,
    amount: expectedRon && formatRon(expectedRon),
    day: settledOn && formatDay(settledOn),
  });
  return (
    <>
      <Card className="gap-2">
        <CreditState credit={credit} />
        {member && <Text variant="row">{joinFacts(nameSender(t, credit), member.unitLabel)}</Text>}
        <Text>{explanation}</Text>
      </Card>
      {text !== '' && (
        <Card className="gap-1">
          <Text variant="label">{t('columns.text')}</Text>
          <Text selectable variant="detail">
            {text}
          </Text>
        </Card>
      )}
    </>
  );
}

/** One incoming line: why it stands as it does, and what the admin can do with it. */
export function CreditSheet({ statement, credit, onToggle, onClose }) {
  const { t } = useTranslation('statements');
  const [isRecording, setRecording] = useState(false);
  const { group, leftOut, amountRon, date, payer } = credit;
  const frame = { title: formatRon(amountRon), text: joinFacts(formatDay(date), payer), onClose };
  if (isRecording) return <RecordCredit statement={statement} credit={credit} {...frame} />;

  const action = credit.doubt ? 'record.decide' : 'record.forMember';
  const footer = group !== 'settled' && (
    <>
      <Button
        variant={group === 'ready' ? 'plain' : 'accent'}
        label={t(group === 'ready' ? 'record.forAnother' : action)}
        onPress={() => setRecording(true)}
      />
      {(group === 'ready' || leftOut) && (
        <Button variant="plain" label={t(leftOut ? 'putBack' : 'leaveOut')} onPress={onToggle} />
      )}
    </>
  );
  return (
    <Sheet {...frame} footer={footer}>
      <CreditFacts credit={credit} />
    </Sheet>
  );
}
