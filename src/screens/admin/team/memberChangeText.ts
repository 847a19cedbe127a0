import type { Member } from '../../../api/types';

const ADMIN_INVITES_NOTE = 'Active admin invites will be revoked.';

export interface MemberChangeText {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
}

export function describeRoleChange({ name, role }: Member, isSelf: boolean): MemberChangeText {
  if (isSelf) {
    return {
      title: 'Stop being an admin?',
      message: `You’ll lose the Admin tab, and only another admin can give it back. ${ADMIN_INVITES_NOTE}`,
      confirmLabel: 'Make me a surveyor',
      successMessage: 'You’re now a surveyor.',
    };
  }
  if (role === 'admin') {
    return {
      title: `Make ${name} a surveyor?`,
      message: `They can still fill in surveys, but can’t manage this project. ${ADMIN_INVITES_NOTE}`,
      confirmLabel: 'Make surveyor',
      successMessage: `${name} is now a surveyor.`,
    };
  }
  return {
    title: `Make ${name} an admin?`,
    message:
      'They’ll be able to edit forms, review and export surveys, and change anyone’s access, including yours.',
    confirmLabel: 'Make admin',
    successMessage: `${name} is now an admin.`,
  };
}

export function describeRemoval(
  { name, role }: Member,
  isSelf: boolean,
  projectName: string,
): MemberChangeText {
  if (isSelf) {
    return {
      title: `Leave ${projectName}?`,
      message: `You’ll need a new invite to come back. Surveys that haven’t synced stay on this phone until then. ${ADMIN_INVITES_NOTE}`,
      confirmLabel: 'Leave project',
      successMessage: `You’ve left ${projectName}.`,
    };
  }
  const message =
    'The surveys they’ve sent stay in the project. Unsynced work stays on their phone, and uploads if you invite them back.';
  return {
    title: `Remove ${name}?`,
    message: role === 'admin' ? `${message} ${ADMIN_INVITES_NOTE}` : message,
    confirmLabel: 'Remove access',
    successMessage: `${name} has been removed.`,
  };
}
