import { parentPort } from 'node:worker_threads';

import { encodeUpload, type Upload } from './encodeUpload';

parentPort?.on('message', (upload: Upload) => parentPort?.postMessage(encodeUpload(upload)));
