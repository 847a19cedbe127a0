import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ROLE_LABELS } from '../core/formatting/text';
import { useUserServices } from '../hooks/useServices';
import { useErrorToast } from '../hooks/useToast';
import { Button, RadioRow, SectionTitle, Sheet } from './ui';

interface ProjectSwitcherSheetProps {
  onClose: () => void;
}

export function ProjectSwitcherSheet({ onClose }: ProjectSwitcherSheetProps): ReactElement {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { projectService } = useUserServices();
  const { projects, activeProject } = useStore(projectService.store);

  function handleSwitch(projectId: string): void {
    onClose();
    projectService.switchProject(projectId).catch(showError);
  }

  function handleJoin(screenName: 'InviteCode' | 'ScanQr'): void {
    onClose();
    navigation.navigate(screenName);
  }

  return (
    <Sheet title="Your projects" subtitle="Work from all of them keeps syncing." onClose={onClose}>
      {projects.map((project) => (
        <RadioRow
          key={project.id}
          label={project.name}
          detail={project.isMember ? ROLE_LABELS[project.role] : 'Access removed'}
          isSelected={project.id === activeProject?.id}
          onPress={() => handleSwitch(project.id)}
        />
      ))}
      <SectionTitle title="Join another project" />
      <Button
        variant="outlined"
        icon="form-textbox"
        label="Enter invite code"
        onPress={() => handleJoin('InviteCode')}
      />
      <Button
        variant="outlined"
        icon="qrcode-scan"
        label="Scan QR"
        onPress={() => handleJoin('ScanQr')}
      />
    </Sheet>
  );
}
