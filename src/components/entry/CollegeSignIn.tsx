// The button that opens the college's login.

import { Button } from '@/components/ui';
import { useCollegeLogin } from '@/hooks/useCollegeLogin';
import type { AppParts } from '@/lib/parts';

export const CollegeSignIn: AppParts['SignInControl'] = ({ attempt }) => {
  const { begin, finishing } = useCollegeLogin(attempt);
  return (
    <Button label="Sign in with college account" icon="school" busy={finishing} onPress={begin} />
  );
};
