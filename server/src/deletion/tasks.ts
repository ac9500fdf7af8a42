export { storedRunAsGpx } from './export/gpx';
