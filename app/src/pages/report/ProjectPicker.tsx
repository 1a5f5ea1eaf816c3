import { type ReactNode, useDeferredValue, useState } from 'react';
import { SectionList } from 'react-native';
import styled from 'styled-components/native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Search } from '../../components/icons';
import { GUTTER, Stack } from '../../components/layout';
import { Loading } from '../../components/Loading';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useProjectChoices } from '../../utils/report/useProjectChoices';
import { type Projects, useProjects } from '../../utils/report/useProjects';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { ProjectRow } from './ProjectRow';

interface ProjectPickerProps {
  chosenId: string | null;
  onChoose: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPicker({ chosenId, onChoose, onClose }: ProjectPickerProps): ReactNode {
  const projects = useProjects();
  const [search, setSearch] = useState('');
  const { recent, others } = useProjectChoices(projects.byId, useDeferredValue(search));
  const sections = [
    { key: 'Recent', data: recent },
    { key: recent.length > 0 ? 'Other projects' : 'Projects', data: others },
  ].filter(({ data }) => data.length > 0);

  const choose = (projectId: string): void => {
    onClose();
    if (projectId !== chosenId) onChoose(projectId);
  };

  return (
    <Sheet tall title="Choose a project" onClose={onClose}>
      <Top>
        <TextField
          label="Search projects"
          placeholder="Name or code"
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          autoComplete="off"
          before={<Icon glyph={Search} />}
        />
        {!projects.byId && <ConnectionBanner error={projects.error} />}
      </Top>
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => (
          <Inset>
            <SectionHeading>{section.key}</SectionHeading>
          </Inset>
        )}
        renderItem={({ item }) => (
          <ProjectRow project={item} isChosen={item.id === chosenId} onPress={() => choose(item.id)} />
        )}
        ListEmptyComponent={<NoProjects projects={projects} search={search} />}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={LIST}
      />
    </Sheet>
  );
}

function NoProjects({ projects, search }: { projects: Projects; search: string }): ReactNode {
  if (!projects.byId) return !projects.error && <Loading label="Loading projects" />;
  return search ? (
    <EmptyState icon={Search} title="No project matches" text="Try part of its name, or its code." />
  ) : (
    <EmptyState icon={Search} title="No open projects" text="Ask your admin to add the ones you work on." />
  );
}

const LIST = { paddingHorizontal: 8, paddingBottom: GUTTER };

const Top = styled(Stack)`
  padding: 4px ${GUTTER}px 8px;
`;

const Inset = styled.View`
  padding: 0 8px 6px;
`;
