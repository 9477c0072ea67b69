// The button that opens the college's login.

import { Button, Notice } from '@/components/ui';
import { useCollegeLogin } from '@/hooks/useCollegeLogin';
import type { AppParts } from '@/lib/parts';
import { lacksApiUrl } from '@/lib/settings';

export const CollegeSignIn: AppParts['SignInControl'] = ({ attempt }) => {
  const { begin, finishing } = useCollegeLogin(attempt);
  if (lacksApiUrl) {
    return (
      <Notice
        tone="danger"
        message="This copy of Verandah was built without the college's server address (API_URL). Ask college IT for a new one."
      />
    );
  }
  return (
    <Button label="Sign in with college account" icon="school" busy={finishing} onPress={begin} />
  );
};
