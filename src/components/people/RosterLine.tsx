// One line of a roster's report.

import type { RosterMember, RosterReport } from '@domain/contract/people';
import { rosterFields } from '@domain/rules/roster';
import { describeMember } from '@/components/directory/MemberRow';
import { Avatar, Icon, Pill, Row, Touchable } from '@/components/ui';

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
  /** Makes the line a tick box. */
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
        trailing={'row' in line && <Pill label={`Row ${line.row}`} />}
      />
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onTick}>
      <Row
        {...words}
        leading={
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            size={26}
            color={ticked ? 'brand' : 'muted'}
          />
        }
      />
    </Touchable>
  );
}
