import { buildViewer } from './buildViewer';

void buildViewer();
