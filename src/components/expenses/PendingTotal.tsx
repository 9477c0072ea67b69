// What the college may still owe a member.

import { StyleSheet } from 'react-native';
import type { RouteOutput } from '@domain/contract';
import { dollars } from '@domain/rules/money';
import { Gradient, Text } from '@/components/ui';
import { radius, space } from '@/theme';

export function PendingTotal({ totals }: { totals: RouteOutput<'GET /expenses'> }) {
  return (
    <Gradient style={styles.card}>
      <Text color="onHeader">Total pending</Text>
      <Text variant="display" color="onHeader">
        {dollars(totals.totalPendingCents)}
      </Text>
      <Text color="onHeader">
        {`${dollars(totals.submittedCents)} submitted · ${dollars(totals.approvedCents)} approved`}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xl, borderRadius: radius.card } });
