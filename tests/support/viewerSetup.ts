export { buildViewer as setup } from '@/viewer/build/buildViewer';
