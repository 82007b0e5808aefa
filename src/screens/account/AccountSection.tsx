import {type ReactElement, useState} from 'react';

import {InitialsAvatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {useCurrentUser} from '../../hooks/sessionHooks';
import {useSignOut} from '../../hooks/useSignOut';
import {RoleBadge} from '../users/components/RoleBadge';
import {ChangePasswordSheet} from './ChangePasswordSheet';

export function AccountSection(): ReactElement {
  const user = useCurrentUser();
  const signOut = useSignOut();
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  return (
    <>
      <SettingsSection title="Account">
        <ListRow
          variant="plain"
          title={user.displayName}
          subtitle={user.email}
          leading={<InitialsAvatar name={user.displayName} />}
          trailing={<RoleBadge userRole={user.role} />}
        />
        <SettingsRow
          icon="key-outline"
          title="Change password"
          description="Also signs you out on other devices."
          onPress={() => setIsPasswordSheetOpen(true)}
        />
        <SettingsRow
          icon="log-out-outline"
          tone="error"
          title="Sign out"
          onPress={signOut}
        />
      </SettingsSection>
      {isPasswordSheetOpen && (
        <ChangePasswordSheet onClose={() => setIsPasswordSheetOpen(false)} />
      )}
    </>
  );
}
