// One person's words in a case or on a request. The reader's own are tinted.

import type { Person } from '@domain/contract/fields';
import { Avatar, Card, Inline, LinkedText, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { dayAndTime } from '@/lib/dates';
import { space, themedStyles } from '@/theme';

interface Props {
  author: Person;
  body: string;
  createdAt: string;
}

export function Message({ author, body, createdAt }: Props) {
  const styles = useStyles();
  const isMine = useMe().id === author.id;
  return (
    <Card style={isMine ? styles.mine : styles.theirs}>
      <Inline wrap>
        {!isMine && <Avatar person={author} size={28} />}
        <Text variant="label">{isMine ? 'You' : author.name}</Text>
        <Text variant="caption" color="secondary">
          {dayAndTime(createdAt)}
        </Text>
      </Inline>
      <LinkedText text={body} />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  mine: { marginLeft: space.xl, backgroundColor: colors.tones.brand.tint },
  theirs: { marginRight: space.xl },
}));
