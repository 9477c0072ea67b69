// Gives or changes one's answer to the running roll call.

import { RollCallPrompt } from '@/components/roll-call/RollCallPrompt';
import { Loaded, Placeholder, Screen, Scroll } from '@/components/ui';
import { useMyRollCall } from '@/hooks/useMyRollCall';
import { useConnection } from '@/store/connection.store';

function NoneKnown() {
  // Offline, "none" may be only what was true before the push that led here.
  return useConnection(state => state.offline) ? (
    <Placeholder
      icon="cloud-offline-outline"
      tone="warning"
      title="Can't check for a roll call"
      message="You're offline. Tell a staff member that you're safe, and in an emergency call 000."
    />
  ) : (
    <Placeholder
      icon="shield-checkmark-outline"
      title="No roll call to answer"
      message="If the college starts one, you'll be asked here."
    />
  );
}

export default function MyRollCallScreen() {
  const read = useMyRollCall();
  return (
    <Screen title="Roll call">
      <Scroll onRefresh={read.refetch}>
        <Loaded read={read}>
          {({ rollCall }) =>
            rollCall ? <RollCallPrompt key={rollCall.id} rollCall={rollCall} /> : <NoneKnown />
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}
