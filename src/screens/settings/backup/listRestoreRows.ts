import type {Backup} from '../../../domain/backup/backupFormat';
import {formatCount} from '../../../domain/formatCount';
import type {IconName} from '../../../domain/icon';
import {describeLayout} from '../../../domain/layoutEditing/describeLayout';
import {BUILT_IN_PROFILES} from '../../../domain/profile';
import type {ListItem, UserData} from '../../../domain/userData';

interface RestoreRow {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A stored profile can be an edited built-in one, which must not count twice. */
function countProfiles(storedProfiles: readonly ListItem[]): number {
  return new Set([...BUILT_IN_PROFILES, ...storedProfiles].map(({id}) => id)).size;
}

function createCountRow(icon: IconName, noun: string, count: number, currentCount: number) {
  return {
    icon,
    title: count === 0 ? `No ${noun}s` : formatCount(count, noun),
    subtitle:
      currentCount === 0
        ? 'Nothing to replace'
        : `Replaces your ${formatCount(currentCount, noun)}`,
  };
}

/** What `backup` holds, each with the part of `current` that it replaces. */
export function listRestoreRows(backup: Backup, current: UserData): RestoreRow[] {
  return [
    createCountRow('droplet', 'saved theme', backup.themes.length, current.themes.length),
    createCountRow(
      'briefcase',
      'profile',
      countProfiles(backup.profiles),
      countProfiles(current.profiles),
    ),
    createCountRow('clock', 'schedule', backup.schedules.length, current.schedules.length),
    {icon: 'grid', title: describeLayout(backup.layout), subtitle: 'Replaces your layout'},
    {
      icon: 'settings',
      title: 'Settings',
      subtitle: 'Replaces your handle, recorder and app settings',
    },
  ];
}
