import { runCommand } from '../command';
import { PROJECT_ROOT } from '../paths';
import { stageResources } from './stage-resources';

runCommand(() => stageResources(PROJECT_ROOT));
