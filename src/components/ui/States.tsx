// What shows in place of content that is empty, failed or still loading.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBack } from '@/hooks/useGoBack';
import type { Read } from '@/hooks/useRead';
import { isGone, messageOf, Unreachable } from '@/lib/failure';
import { space, type Tone } from '@/theme';
import { Button } from './Button';
import { IconSquare, type IconName } from './Icon';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { Text } from './Text';

export interface PlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

export function Placeholder({
  icon,
  title,
  message,
  tone,
  action,
  heading = 2,
}: PlaceholderProps & { heading?: number }) {
  return (
    <Column style={styles.placeholder}>
      <IconSquare name={icon} tone={tone} size={96} round />
      <Text variant="section" heading={heading} centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

function ReadFailure({ error, refetch }: Pick<Read<unknown>, 'error' | 'refetch'>) {
  const goBack = useGoBack();
  const retry = { label: 'Try again', onPress: () => refetch() };
  if (isGone(error)) {
    const message = 'It may have been removed, or it may not be yours to see.';
    return (
      <Placeholder
        icon="eye-off-outline"
        tone="warning"
        title={messageOf(error)}
        message={message}
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  if (error instanceof Unreachable) {
    const message = "This will load by itself when you're back online.";
    return (
      <Placeholder
        icon="cloud-offline-outline"
        tone="warning"
        title="No connection"
        message={message}
        action={retry}
      />
    );
  }
  return (
    <Placeholder
      icon="alert-circle-outline"
      tone="danger"
      title="This didn't load"
      message={messageOf(error)}
      action={retry}
    />
  );
}

/** For a failed read that leaves the rest of the screen of use. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  return (
    <Notice tone="warning" message={message}>
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </Notice>
  );
}

/** Owns up to a refresh that failed over older data. Offline, the banner already does. */
export function StaleNotice({ read: { data, error, refetch } }: { read: Read<unknown> }) {
  if (data === undefined || !error || error instanceof Unreachable) return null;
  return <RetryNotice message="This didn't refresh, so it may be out of date." onRetry={refetch} />;
}

interface LoadedProps<Data> {
  read: Read<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data once there is some, and its skeleton or failure until then. */
export function Loaded<Data>({ read, skeleton, children }: LoadedProps<Data>) {
  if (read.data !== undefined) return children(read.data);
  return read.error ? <ReadFailure {...read} /> : <Skeleton shape={skeleton} />;
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 360,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
});
