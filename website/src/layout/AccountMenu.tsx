import { ACTION_LABELS } from '@silkfold/core/content/actionLabels';
import { RECENTLY_DELETED_TITLE } from '@silkfold/core/content/collection';
import {
  diamondOutline,
  downloadOutline,
  logOutOutline,
  settingsOutline,
  shieldCheckmarkOutline,
  trashOutline,
} from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';

import styles from './AccountMenu.module.css';
import { AccountSummary, Avatar } from '../components/AccountSummary';
import { Menu, MenuItem, MenuSeparator } from '../components/Menu';
import { SignOutDialog } from '../components/SignOutDialog';

const MENU_LINKS = [
  { path: '/settings', label: 'Settings', icon: settingsOutline },
  { path: '/import', label: ACTION_LABELS.importSpreadsheet, icon: downloadOutline },
  { path: '/deleted', label: RECENTLY_DELETED_TITLE, icon: trashOutline },
  { path: '/premium', label: 'Premium', icon: diamondOutline },
  { path: '/privacy', label: 'Privacy', icon: shieldCheckmarkOutline },
];

export function AccountMenu({ email }: { email: string }): ReactElement {
  const navigate = useNavigate();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const trigger = (
    <button type="button" aria-label="Account" className={styles.trigger}>
      <Avatar email={email} size={36} />
    </button>
  );

  return (
    <>
      <Menu trigger={trigger}>
        <div className={styles.summary}>
          <AccountSummary avatarSize={40} />
        </div>
        <MenuSeparator />
        {MENU_LINKS.map(({ path, label, icon }) => (
          <MenuItem key={path} icon={icon} onSelect={() => void navigate(path)}>
            {label}
          </MenuItem>
        ))}
        <MenuSeparator />
        <MenuItem icon={logOutOutline} onSelect={() => setIsConfirmingSignOut(true)}>
          {ACTION_LABELS.signOut}
        </MenuItem>
      </Menu>
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
