// One line of a roster's report.

import type { RosterMember, RosterReport } from '@domain/contract/people';
import { rosterFields } from '@domain/rules/roster';
import { describeMember } from '@/components/directory/MemberRow';
import { Avatar, Row, TickBox } from '@/components/ui';

export type RosterList = keyof RosterReport;
type Line = RosterReport[RosterList][number];

const changesOf = (before: RosterMember, after: RosterMember) =>
  rosterFields
    .filter(field => before[field] !== after[field])
    .map(field => `New ${field}: ${after[field]}${before[field] ? ` (was ${before[field]})` : ''}`)
    .join(' · ');

interface Props {
  line: Line;
  ticked: boolean;
  /** Gives the line a tick box. */
  onTick?: () => void;
}

export function RosterLine({ line, ticked, onTick }: Props) {
  if ('message' in line) {
    return (
      <Row
        icon="alert-circle-outline"
        tone="danger"
        title={`Row ${line.row}`}
        caption={line.message}
      />
    );
  }
  const words = {
    title: line.name,
    caption:
      'before' in line ? changesOf(line.before, line) : `${line.email}\n${describeMember(line)}`,
  };
  if (!onTick) {
    return (
      <Row
        {...words}
        leading={<Avatar person={{ ...line, photoUrl: null }} />}
        pill={'row' in line && { label: `Row ${line.row}` }}
      />
    );
  }
  return (
    <TickBox label={`${line.name}, ${line.email}`} ticked={ticked} onChange={onTick}>
      <Row {...words} />
    </TickBox>
  );
}
