// An approved claim, with a tick box that puts it in the next payment.

import type { ExpenseSummary } from '@domain/contract/expenses';
import { dollars } from '@domain/rules/money';
import type { QueueRowProps } from '@/components/queues/QueueScreen';
import { Column, Icon, Inline, Touchable } from '@/components/ui';
import { size, themedStyles } from '@/theme';
import { QueuedExpenseRow } from './ExpenseRow';

interface Props extends QueueRowProps {
  claim: ExpenseSummary;
  ticked: boolean;
  onToggle: () => void;
}

export function PayableRow({ ticked, onToggle, ...row }: Props) {
  const styles = useStyles();
  const { amountCents, member } = row.claim;
  return (
    <Inline gap="none" style={row.selected && styles.selected}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={`Pay ${dollars(amountCents)} to ${member.name}`}
        onPress={onToggle}
        style={styles.box}
      >
        <Icon name={ticked ? 'checkbox' : 'square-outline'} size={26} color="brand" />
      </Touchable>
      <Column fill>
        <QueuedExpenseRow {...row} icon={undefined} trailing={undefined} />
      </Column>
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    width: size.touch,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.tones.brand.tint },
}));
