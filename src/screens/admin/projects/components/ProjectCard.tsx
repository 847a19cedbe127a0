import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListRow } from '../../../../components/ui';
import { describeExtentSize } from '../../../../core/projects/extent';
import type { LocalProject } from '../../../../database/repositories/projects';
import { ExtentCard } from './ExtentCard';

interface ProjectCardProps {
  project: LocalProject;
}

export function ProjectCard({ project }: ProjectCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ExtentCard extent={project.extent}>
      <ListRow
        title={project.name}
        detail={describeExtentSize(project.extent)}
        trailing={
          <Button
            variant="text"
            label="Edit"
            accessibilityLabel="Edit project"
            onPress={() => navigation.navigate('ProjectEditor', { projectId: project.id })}
          />
        }
      />
    </ExtentCard>
  );
}
