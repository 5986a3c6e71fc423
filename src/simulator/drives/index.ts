export { buildDrive, SAMPLE_ORIGIN, type DrivePlan, type MadeUpDrive } from './buildDrive';
export { brake, cruise, launch, stop, tunnel, type Leg } from './legs';
export { SAMPLE_LEGS, type SampleName } from './samples';
