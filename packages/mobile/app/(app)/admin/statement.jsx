import { useMembership } from '../../../src/contexts/Membership';
import { BankStatement } from '../../../src/features/statements/components/BankStatement';

export default function StatementRoute() {
  const { association } = useMembership();
  return <BankStatement key={association.id} associationId={association.id} />;
}
