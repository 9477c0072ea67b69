// Sign up, join the waitlist or cancel, and sign up for the rest of a series.

import type { CollegeEvent, Series } from '@domain/contract/events';
import { seatsLeft, signupProblem } from '@domain/rules/events';
import { counted } from '@domain/rules/text';
import { Button, Text } from '@/components/ui';
import { useSeries, useSignupActions } from '@/hooks/useEvents';
import { ask, toast } from '@/store/feedback.store';

const outcomeOf = ({ confirmed, waitlisted }: Series) =>
  `You're going to ${counted(confirmed, 'session')}${waitlisted ? `, and on the waitlist for ${waitlisted}` : ''}`;

const askToGiveUp = () =>
  ask({
    title: 'Give up your place?',
    message: 'If you change your mind, you go to the back of the queue.',
    accept: 'Give it up',
    decline: 'Keep it',
    destructive: true,
  });

export function SignupButtons({ event }: { event: CollegeEvent }) {
  const { signUp, leave, signUpForSeries } = useSignupActions(event.id);
  const series = useSeries(event);
  const { can } = event;
  const notJoined = series ? series.remaining - series.confirmed - series.waitlisted : 0;

  async function cancel() {
    if (!seatsLeft(event) && !(await askToGiveUp())) return;
    await leave();
    toast(event.myPosition ? "You've left the waitlist" : 'Sign-up cancelled');
  }

  return (
    <>
      {notJoined > Number(can.signUp) && (
        <Button
          variant="secondary"
          icon="repeat"
          label={`Sign up for all remaining (${notJoined})`}
          onPress={async () => toast(outcomeOf(await signUpForSeries()))}
        />
      )}
      {can.signUp && (
        <Button
          label={seatsLeft(event) ? 'Sign up' : 'Join waitlist'}
          onPress={async () => toast(await signUp())}
        />
      )}
      {can.leave && (
        <Button
          variant="danger"
          label={event.myPosition ? 'Leave waitlist' : 'Cancel sign-up'}
          onPress={cancel}
        />
      )}
      {!can.signUp && !can.leave && (
        <Text color="secondary" centered>
          {signupProblem(event, new Date(event.endsAt))?.message}
        </Text>
      )}
    </>
  );
}
