// The staff console's home.

import { ManageMenu } from '@/components/manage/ManageMenu';
import { Screen, Scroll } from '@/components/ui';

export default function ManageScreen() {
  return (
    <Screen title="Manage" parent="/profile">
      <Scroll>
        <ManageMenu />
      </Scroll>
    </Screen>
  );
}
