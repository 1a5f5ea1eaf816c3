import type { ReportLine } from '@shiftreel/core';
import { memo, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { HoursField } from '../../components/HoursField';
import { Flexible } from '../../components/Flexible';
import { Spread } from '../../components/layout';
import { Remark } from '../../components/Remark';
import { Select } from '../../components/Select';
import type { ReportEditor } from '../../utils/report/ReportEditor';
import { faultsOf } from '../../utils/report/reportGaps';
import { useHoursInput } from '../../utils/report/useHoursInput';
import type { ProjectsById } from '../../utils/report/useProjects';
import { projectName } from '../shared/wording';
import { ProjectPicker } from './ProjectPicker';

/** On a phone, a longer project name gets a row of its own. */
const LETTERS_BESIDE_HOURS = 11;

interface ProjectAndHoursProps extends Pick<ReportLine, 'id' | 'projectId' | 'hours'> {
  projects: ProjectsById | undefined;
  editor: ReportEditor;
}

export const ProjectAndHours = memo(function ProjectAndHours(props: ProjectAndHoursProps): ReactNode {
  const { projects, editor, ...line } = props;
  const [isPicking, setIsPicking] = useState(false);
  const input = useHoursInput(line.hours, (hours) => editor.changeLine(line.id, { hours }));

  const project = projectName(line.projectId, projects);
  const [fault] = faultsOf([line], projects);
  // A line that has not been begun lacks things, but nothing is wrong with it yet.
  const isBegun = line.projectId !== null || line.hours > 0;
  const isProjectWrong = isBegun && fault?.code.startsWith('project') === true;
  const remark = input.error ?? fault?.message;

  const pick = (): void => {
    Keyboard.dismiss();
    setIsPicking(true);
  };

  return (
    <>
      <Spread>
        <Flexible width={project !== null && project.length > LETTERS_BESIDE_HOURS ? 280 : 140}>
          <Select label="Project" value={project} invalid={isProjectWrong} onPress={pick} />
        </Flexible>
        <Flexible width={150}>
          <HoursField label="Hours" input={input} />
        </Flexible>
      </Spread>
      {remark !== undefined && (
        <Remark kind={isProjectWrong || input.error ? 'error' : 'lacking'} text={remark} />
      )}
      {isPicking && (
        <ProjectPicker
          chosenId={line.projectId}
          onChoose={(projectId) => editor.chooseProject(line.id, projectId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
});
