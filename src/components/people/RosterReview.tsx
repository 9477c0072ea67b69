// What a roster would change, then applying it, then the separate step for leavers and returners.

import { router } from 'expo-router';
import { useState } from 'react';
import type { RosterReport } from '@domain/contract/people';
import { counted } from '@domain/rules/text';
import {
  Button,
  Chips,
  Group,
  Inline,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { usePeopleActions } from '@/hooks/usePeople';
import { toast } from '@/store/feedback.store';
import { askAboutStanding } from './standing';
import { RosterLine, type RosterList } from './RosterLine';

const lists: Record<RosterList, { label: string; about: string }> = {
  problems: { label: 'Problems', about: 'Rows are numbered as in your spreadsheet.' },
  added: { label: 'Added', about: 'New to the college.' },
  changed: { label: 'Changed', about: 'A blank cell changes nothing, and nobody is demoted.' },
  missing: {
    label: 'Missing',
    about: 'Enrolled, but not in this file. After importing, tick those who have left.',
  },
  inactive: {
    label: 'Deactivated',
    about: 'In this file, but unable to sign in. After importing, tick those who are back.',
  },
  unchanged: { label: 'Unchanged', about: 'The file changes nothing for them.' },
};

function Outcome({
  report: { problems, added, changed, missing },
  applied,
}: Pick<Props, 'report' | 'applied'>) {
  const absent = missing.length ? ` The file leaves out ${counted(missing.length, 'member')}.` : '';
  if (problems.length) {
    return (
      <Notice
        tone="danger"
        message={`Fix ${counted(problems.length, 'row')}, then choose the file again. Nothing is imported until every row is right.`}
      />
    );
  }
  if (applied)
    return (
      <Notice
        tone="success"
        icon="checkmark-circle-outline"
        message={`Imported: ${added.length} added, ${changed.length} changed.${absent}`}
      />
    );
  if (!added.length && !changed.length)
    return <Notice message={`There is nothing to add or change.${absent}`} />;
  return (
    <Notice
      message={`Preview: importing will add ${added.length} and change ${changed.length}.${absent}`}
    />
  );
}

interface Props {
  fileName: string;
  report: RosterReport;
  applied: boolean;
  onApply: () => Promise<unknown>;
  onChooseAnother: () => void;
}

export function RosterReview({ fileName, report, applied, onApply, onChooseAnother }: Props) {
  const { setActive } = usePeopleActions();
  const blocked = report.problems.length > 0;
  const settled = applied || (!blocked && !report.added.length && !report.changed.length);
  const order = Object.keys(lists) as RosterList[];
  const nextSteps: RosterList[] = settled ? ['inactive', 'missing'] : [];
  const [list, setList] = useState(
    [...nextSteps, ...order].find(name => report[name].length) ?? 'added'
  );
  const [ticked, setTicked] = useState<string[]>([]);
  const [dealtWith, setDealtWith] = useState(new Set<string>());

  const linesOf = (name: RosterList) =>
    report[name]
      .map(line => ({ id: 'row' in line ? String(line.row) : line.id, line }))
      .filter(({ id }) => !dealtWith.has(id));
  const lines = linesOf(list);
  const ticking = nextSteps.includes(list) && lines.length > 0;
  const restoring = list === 'inactive';
  const people = counted(ticked.length, 'person', 'people');
  const choices = [...new Set([...nextSteps.filter(name => report[name].length), ...order])]
    .filter(name => report[name].length || (name !== 'problems' && name !== 'inactive'))
    .map(value => ({ value, label: `${lists[value].label} ${linesOf(value).length}` }));

  async function changeTicked() {
    if (!(await askAboutStanding(people, restoring))) return;
    await setActive(ticked, restoring);
    toast(`${people} ${restoring ? 'restored' : 'deactivated'}`);
    setDealtWith(new Set([...dealtWith, ...ticked]));
    setTicked([]);
  }

  function mainAction() {
    if (blocked) return <Button label="Choose the fixed file" onPress={onChooseAnother} />;
    if (!settled) return <Button label="Import roster" onPress={onApply} />;
    if (!ticked.length)
      return <Button label="Done" onPress={() => router.dismissTo('/manage/people')} />;
    return (
      <Button
        variant={restoring ? 'primary' : 'danger'}
        label={`${restoring ? 'Restore' : 'Deactivate'} ${people}`}
        onPress={changeTicked}
      />
    );
  }

  const toggle = (id: string) =>
    setTicked(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));

  return (
    <Screen title="Import a roster" parent="/manage/people" footer={mainAction()}>
      <PagedList
        grouped
        read={{ data: lines, error: null, refetch: async () => {} }}
        header={
          <>
            <Group>
              <Row
                icon="grid-outline"
                title={fileName}
                caption="Choose another file"
                onPress={onChooseAnother}
              />
            </Group>
            <Outcome report={report} applied={applied} />
            <Chips
              label="Show"
              choices={choices}
              value={list}
              onChange={chosen => {
                setList(chosen);
                setTicked([]);
              }}
            />
            <Text color="secondary">{lists[list].about}</Text>
            {ticking && (
              <Inline spread>
                <Text variant="label">
                  {ticked.length} of {lines.length} ticked
                </Text>
                <Button
                  variant="plain"
                  label={ticked.length ? 'Clear ticks' : 'Tick all'}
                  onPress={() => setTicked(ticked.length ? [] : lines.map(({ id }) => id))}
                />
              </Inline>
            )}
          </>
        }
        renderItem={({ id, line }) => (
          <RosterLine
            line={line}
            ticked={ticked.includes(id)}
            onTick={ticking ? () => toggle(id) : undefined}
          />
        )}
        empty={{
          icon: 'people-outline',
          title: 'Nobody',
          message: 'There is nobody in this list.',
        }}
      />
    </Screen>
  );
}
