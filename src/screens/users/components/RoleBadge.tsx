import type {Role} from '@dueback/domain/api/users';
import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';

export function RoleBadge({userRole}: {userRole: Role}): ReactElement {
  return userRole === 'admin' ? (
    <Badge label="Admin" tone="accent" icon="shield-checkmark" />
  ) : (
    <Badge label="Staff" tone="success" />
  );
}
