// A submitted claim with its receipt, for its member or for staff.

import { StyleSheet } from 'react-native';
import type { Expense } from '@domain/contract/expenses';
import { dollars } from '@domain/rules/money';
import {
  Byline,
  Card,
  Column,
  Inline,
  LinkedText,
  Loaded,
  Notice,
  Pill,
  Scroll,
  Text,
} from '@/components/ui';
import { useExpense } from '@/hooks/useExpenses';
import { dayOf, longDay, shortDay } from '@/lib/dates';
import { expenseLooks, expensePills } from '@/lib/service-labels';
import { dotted } from '@/lib/words';
import { ClaimReview } from './ClaimReview';
import { Receipt } from './Receipt';

function Summary({ claim }: { claim: Expense }) {
  const { state, reviewer, reviewNote, submittedAt, paidAt, paymentReference } = claim;
  const verdict = expensePills[state === 'rejected' ? state : 'approved'];
  return (
    <Card>
      <Inline wrap>
        <Pill {...expensePills[state]} />
        <Pill label={expenseLooks[claim.category].label} />
      </Inline>
      <Text variant="display" heading={2}>
        {dollars(claim.amountCents)}
      </Text>
      <LinkedText text={claim.description} />
      <Byline
        person={claim.member}
        caption={dotted(
          `Spent ${shortDay(claim.date)}`,
          submittedAt && `submitted ${shortDay(dayOf(submittedAt))}`
        )}
      />
      {reviewer && (
        <Notice tone={verdict.tone} message={`${verdict.label} by ${reviewer.name}`}>
          {reviewNote ? <LinkedText text={reviewNote} /> : null}
        </Notice>
      )}
      {paidAt && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={dotted(`Paid on ${longDay(dayOf(paidAt))}`, paymentReference)}
        />
      )}
    </Card>
  );
}

export function ClaimDetail({ id }: { id: string }) {
  const read = useExpense(id);
  return (
    <Scroll onRefresh={read.refetch}>
      <Loaded read={read}>
        {claim => (
          <>
            <Inline gap="md" wrap style={styles.halves}>
              <Column style={styles.half}>
                <Summary claim={claim} />
              </Column>
              <Column style={styles.half}>
                <Receipt claim={claim} />
              </Column>
            </Inline>
            <ClaimReview claim={claim} />
          </>
        )}
      </Loaded>
    </Scroll>
  );
}

// Side by side where there is room for both.
const styles = StyleSheet.create({
  halves: { alignItems: 'flex-start' },
  half: { flexBasis: 240, flexGrow: 1 },
});
