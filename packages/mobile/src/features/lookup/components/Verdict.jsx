import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { formatMoment } from '../../../lib/format';

const OPEN = { tone: 'good', icon: CircleCheck, title: 'opens' };
const SHUT = { tone: 'problem', icon: OctagonX, title: 'shut' };

const EXCEPTIONS = {
  entered_elsewhere: { tone: 'accent', title: 'opens' },
  not_removed_yet: { tone: 'waiting', title: 'stillOpens' },
  checking: { tone: 'waiting', title: 'notYet' },
  pass_scheduled: { tone: 'waiting', title: 'notYet' },
  unknown: { tone: 'neutral', icon: SearchX, title: 'unknown' },
};

const PASS_MOMENTS = { pass_scheduled: 'startsAt', pass_revoked: 'revokedAt' };

/** Whether the gate opens for a car, and why. */
export function Verdict({ opens, reason, pass }) {
  const { t } = useTranslation('lookup');
  const { tone, icon, title } = EXCEPTIONS[reason] ?? (opens ? OPEN : SHUT);
  const when = pass && formatMoment(pass[PASS_MOMENTS[reason] ?? 'endsAt']);
  return (
    <Notice
      large
      tone={tone}
      icon={icon}
      title={t(`verdict.${title}`)}
      text={t(`reason.${reason}`, { when })}
    />
  );
}
